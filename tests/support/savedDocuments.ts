/** Writes a favourite called "Gran's house" and a trip to it, as a premium driver's phone would. */
export async function saveFavouriteAndTrip(firestore, userId) {
  const place = { lat: -33.981, lng: 18.4652 };
  await firestore
    .collection("favourites")
    .add({ userId, name: "Gran's house", ...place, address: "Claremont", position: 0 });
  await firestore.collection("trips").add({
    userId,
    origin: { lat: -33.96, lng: 18.48, label: "Rondebosch" },
    destination: { ...place, label: "Gran's house" },
    polyline: "",
    safetyLabel: "Clear",
    startedAt: new Date(),
    endedAt: new Date(),
    distanceM: 3000,
    hazardsAvoided: 0,
  });
}
