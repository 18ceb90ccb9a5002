import { validate as isEmailValid } from "email-validator";
import * as z from "zod";

const MIN_PASSWORD_LENGTH = 8;

export const emailFormSchema = z.object({
  email: z.string().trim().toLowerCase().refine(isEmailValid, "email-invalid"),
});

export const signInSchema = emailFormSchema.extend({
  password: z.string().min(1, "password-empty"),
});

export const signUpSchema = emailFormSchema.extend({
  password: z.string().min(MIN_PASSWORD_LENGTH, "password-too-short"),
});
