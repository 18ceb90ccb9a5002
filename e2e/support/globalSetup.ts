export { seedCatalogue as default } from "../../dev/seed/seedCatalogue";
