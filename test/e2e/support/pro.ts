/** Makes the local store and the app's cache report Pro, and reloads the app if it is open. */
export async function grantPro(page) {
  await page.addInitScript(() => {
    if (window !== window.top || location.protocol !== 'http:') return;
    const json = JSON.stringify({ isPro: true, productId: 'local_pro_yearly', expiresAt: null });
    localStorage.setItem('chalkbid.localPurchase', json);
    localStorage.setItem('chalkbid.entitlement', json);
  });
  await page.reload();
}
