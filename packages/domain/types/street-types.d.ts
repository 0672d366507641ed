declare module "street-types" {
  const types: { suffix: string; abbrs: string[]; standardAbbr: string }[];
  export default types;
}
