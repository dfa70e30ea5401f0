export type DealerRoutes = {
  Dealers: { postcode?: string; country?: string; service?: string; selected?: string } | undefined;
  Dealer: { dealerId: string };
  RequestTrial: { productId?: string; dealerId?: string; clientId?: string } | undefined;
  Trials: { trialId?: string; box?: string; show?: string } | undefined;
};
