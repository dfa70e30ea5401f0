export type DealerRoutes = {
  Dealers: undefined;
  Dealer: { dealerId: string };
  RequestTrial: { productId?: string; dealerId?: string; clientId?: string } | undefined;
  Trials: { trialId?: string } | undefined;
};
