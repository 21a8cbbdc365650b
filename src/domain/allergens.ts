export const KOREAN_ALLERGEN_NAMES = {
  egg: '달걀',
  milk: '우유',
  wheat: '밀',
  soy: '대두',
  peanut: '땅콩',
  walnut: '호두',
  almond: '아몬드',
  pineNut: '잣',
  buckwheat: '메밀',
  peach: '복숭아',
  pork: '돼지고기(젤라틴)',
  sulfite: '아황산류',
};
