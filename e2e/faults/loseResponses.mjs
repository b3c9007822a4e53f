// The network fails at the worst moment: after the server has applied a write, before its response.

/** Presses `buttonName` and resolves once the server has run its command and the app is offline. */
export async function pressAndLoseResponse(app, buttonName) {
  const lostResponse = new Promise((resolve) => {
    const dropResponse = async (route) => {
      await route.fetch();
      await app.updateControls({ isOffline: true });
      await route.abort();
      resolve();
    };
    app.page.route('**/rebond-*', dropResponse, { times: 1 });
  });
  await app.press(buttonName);
  await lostResponse;
}

export async function restartOnline(app) {
  await app.restart();
  await app.updateControls({ isOffline: false });
}
