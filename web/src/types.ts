import type { PublicPage, PublicOrder } from '../../src/api/generated';

export type { PublicPage, PublicOrder };
export type Shop = PublicPage['shop'];
export type MenuItem = PublicPage['menuItems'][number];
export type Block = PublicPage['form']['blocks'][number];
export type Question = NonNullable<Block['question']>;
export type PickupDay = PublicPage['availability'][number];
export type Answer = PublicOrder['answers'][number];
export type Photo = Answer['photos'][number];

/** The JSON that the server embeds in the HTML. */
export type PageData =
  | { view: 'form'; content: PublicPage }
  | { view: 'order'; content: PublicOrder }
  | { view: 'shopNotFound' | 'orderNotFound' };
