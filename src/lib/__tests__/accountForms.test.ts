import times from "lodash/times";

import { emailFormSchema, signInSchema, signUpSchema } from "../credentialSchemas";
import { interestsFormSchema, onboardingFormSchema } from "../profileForms";
import { getFieldErrors } from "./support/fieldErrors";

describe("the credential forms", () => {
  const email = "mina@example.com";

  it("normalize the address and leave the password as typed", () => {
    const credentials = signInSchema.parse({ email: " Mina@Example.com ", password: " Pass " });

    expect(credentials).toEqual({ email, password: " Pass " });
  });

  it.each(["", "mina", "mina@example", "mi na@example.com"])("refuse the address %j", (text) => {
    expect(getFieldErrors(emailFormSchema, { email: text })).toEqual({ email: "email-invalid" });
  });

  it("refuse an empty password at sign-in", () => {
    const errors = getFieldErrors(signInSchema, { email, password: "" });

    expect(errors).toEqual({ password: "password-empty" });
  });

  it.each([
    ["1234567", { password: "password-too-short" }],
    ["12345678", {}],
  ])("give the new password %s the errors %j", (password, expectedErrors) => {
    expect(getFieldErrors(signUpSchema, { email, password })).toEqual(expectedErrors);
  });
});

describe("onboardingFormSchema", () => {
  const values = { nickname: "mina", hashtags: ["sleep"], hashtagInput: "" };

  it("accepts an unconfirmed hashtag as the only interest", () => {
    const typedValues = { nickname: " 미나 ", hashtags: [], hashtagInput: "#Music" };

    const profile = onboardingFormSchema.parse(typedValues);

    expect(profile).toEqual({ nickname: "미나", hashtags: ["music"] });
  });

  it.each([
    [{ nickname: "m" }, { nickname: "nickname-length-out-of-range" }],
    [{ nickname: "\u3164\u3164" }, { nickname: "nickname-invisible-characters" }],
    [{ hashtags: [] }, { hashtags: "interests-empty" }],
  ])("refuses %j with %j", (changes, expectedErrors) => {
    expect(getFieldErrors(onboardingFormSchema, { ...values, ...changes })).toEqual(expectedErrors);
  });
});

describe("interestsFormSchema", () => {
  const hashtags = times(60, (index) => `tag${index}`);

  it.each([
    ["tag0", {}],
    ["tag60", { hashtags: "interests-too-many" }],
  ])("gives 60 interests and the input %s the errors %j", (hashtagInput, expectedErrors) => {
    expect(getFieldErrors(interestsFormSchema, { hashtags, hashtagInput })).toEqual(expectedErrors);
  });
});
