/** A catalogue with the keys of the English one, plus Hebrew's dual plural form. */
export type Translation<Catalogue> = {
  [Key in keyof Catalogue]: Catalogue[Key] extends string ? string : Translation<Catalogue[Key]>;
} & {
  [Key in keyof Catalogue as Key extends `${infer Stem}_other` ? `${Stem}_two` : never]: string;
};
