/** Fills the required fields of the club editor, which must be on screen. */
export async function fillClubForm(app) {
  await app.fill('Club name', 'Padel des Remparts');
  await app.fill('Address', '2 rue du Port, Vannes');
  await app.press(/^Position on the map/);
  await app.page.getByTestId('map').last().click();
  await app.press(app.t('tournamentMap.position.confirm'));
}
