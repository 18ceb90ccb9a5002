import { seedDatabase } from "../seed/seedDatabase";

await seedDatabase();
