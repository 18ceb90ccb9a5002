export const TEST_PASSWORD = "bandi-test-1234";

export const TEST_LOGINS: { email: string; description: string }[] = [
  { email: "mina@example.com", description: "quiet_river, a member with two months of diary" },
  { email: "moss@example.com", description: "moss, a new member with fewer than 50 watts" },
  { email: "moderator@example.com", description: "lamplighter, a moderator" },
];
