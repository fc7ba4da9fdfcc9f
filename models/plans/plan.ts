export const PLANS = ['free', 'gold', 'diamond'] as const;

export type Plan = (typeof PLANS)[number];
export type PaidPlan = Exclude<Plan, 'free'>;

/** Null is no limit. */
export const PRODUCT_LIMIT = {
  free: 30,
  gold: 300,
  diamond: null,
} as const satisfies Record<Plan, number | null>;

/** How many more products the plan takes, beside the `count` it has. */
export const roomLeft = (plan: Plan, count: number) =>
  Math.max(0, (PRODUCT_LIMIT[plan] ?? Infinity) - count);

export const PAID_PLANS: readonly PaidPlan[] = ['gold', 'diamond'];

/** Promotions and detailed statistics come with any paid plan. */
export const isPaid = (plan: Plan) => plan !== 'free';

export const rankOf = (plan: Plan) => PLANS.indexOf(plan);
