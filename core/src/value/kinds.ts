export const KINDS = ['cheese', 'pepperoni', 'meat', 'veggie', 'gluten_free'] as const;
export type Kind = (typeof KINDS)[number];

export const KIND_LABELS: Record<Kind, string> = {
  cheese: 'Cheese',
  pepperoni: 'Pepperoni',
  meat: 'Meat',
  veggie: 'Veggie',
  gluten_free: 'Gluten-free',
};
