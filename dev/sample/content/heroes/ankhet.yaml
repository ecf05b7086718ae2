lore: |
  Everyone who dies in Sekhra is met. That is the promise, older than the tombs, and Ankhet is the one who keeps it. He waits at the edge of the reeds with a lamp and a pair of scales, so that nobody has to arrive in the dark alone.

  Then the Daystone fell, and the dead of Threeways began getting up again. He would hear a name, and trim the lamp, and go down to the water, and no one would come. It happened forty times a day. He stood there for a century with his speech of welcome ready.

  Now he goes to meet them halfway. If they will be his for only half a minute, he intends that it be done properly.
skills:
  - name: Feather and Scale
    icon: skills/ankhet/feather.jpg
    description: Each skill hit lays a feather on the target for 6 seconds, up to three. Every feather adds 4 percentage points to the threshold of Weigh the Heart.
  - name: Reed Cutter
    icon: skills/ankhet/sickle.jpg
    cooldownSec: 5
    description: Sweeps his sickle out and back. Each of the two cuts deals 170 physical damage.
  - name: Cross the River
    icon: skills/ankhet/canoe.jpg
    cooldownSec: 10
    description: Passes through an enemy and appears on the far side, dealing 210 physical damage and slowing them by 40% for 1 second.
  - name: Weigh the Heart
    icon: skills/ankhet/scales.jpg
    cooldownSec: 34
    description: Deals 400 physical damage, then executes the target if they are below 15% HP. An execution resets Cross the River.
combos:
  - title: The full ceremony
    steps:
      - Cross the River to get behind the target.
      - Land both cuts of Reed Cutter for the second and third feathers.
      - Weigh the Heart when the scales above them tip.
      - Leave with the fresh Cross the River.
builds:
  - sourceLabel: Piston, Brasswick Dynamo
    patch: "2.4"
    itemIds: [hunting-knife, steady-greaves, dusk-fang, war-cleaver, siege-bow, last-light]
    emblem: Stalker
    spell: Quarry
  - sourceLabel: "Global #2 Ankhet"
    patch: "2.3"
    itemIds: [hunting-knife, pilgrim-sandals, echo-blade, dusk-fang, final-harvest, jade-ward]
    emblem: Stalker
    spell: Quarry
