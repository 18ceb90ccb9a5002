// Metro turns each of these files into an asset id.
declare module "*.m4a" {
  const assetId: number;
  export default assetId;
}
