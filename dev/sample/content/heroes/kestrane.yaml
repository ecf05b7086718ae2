lore: |
  The Horns Mountain Post promises delivery to any address, and in thirty years Kestrane has made good on it through avalanche, siege and one volcanic wedding. She has delivered to hermits who moved specifically to avoid her.

  One letter remains at the bottom of her bag. It was there when she inherited the route, and when her predecessor did. The envelope is scorched along one edge and says only: To whoever wins.

  She has concluded that this means Threeways. Unfortunately someone wins there every twenty minutes, and then someone else does, and regulations do not let her guess. The only way to close the matter is to keep beating everybody until it is beyond dispute. Then she will sign for it herself.
skills:
  - name: Altitude
    icon: skills/kestrane/feathered-wing.jpg
    description: Climbs one level for every 4 meters she travels, up to three. Each basic attack spends a level to deal 55 extra physical damage.
  - name: Return to Sender
    icon: skills/kestrane/return-arrow.jpg
    cooldownSec: 7.5
    description: Throws a steel feather that flies back to wherever she is, dealing 190 physical damage in each direction.
  - name: Thermal
    icon: skills/kestrane/whirlwind.jpg
    cooldownSec: 12
    description: Rises at once to full Altitude and can cross walls for 1.5 seconds.
  - name: Special Delivery
    icon: skills/kestrane/envelope.jpg
    cooldownSec: 55
    description: Flies to any point within 25 meters and drops a parcel that bursts for 480 physical damage. Taking damage during the 1-second takeoff cancels the flight.
combos:
  - title: Signed for
    steps:
      - Land Special Delivery behind an overextended laner.
      - Throw Return to Sender and spend your Altitude on three attacks.
      - Ride Thermal sideways to drag the feather back through them.
builds:
  - sourceLabel: Pennant, Highmarch Heralds
    patch: "2.4"
    itemIds: [swift-treads, storm-quiver, gale-edge, hawk-lens, siege-bow, mist-cloak]
    emblem: Wayfarer
    spell: Tailwind
  - sourceLabel: "Global #6 Kestrane"
    patch: "2.3"
    itemIds: [hunting-knife, swift-treads, echo-blade, dusk-fang, red-thirst, last-light]
    emblem: Stalker
    spell: Quarry
