lore: |
  Mirefold Pudding. Take one surveyor, come to see about draining the marsh. Ask him in. If he wipes his feet, give him tea and show him the path home, and have bread and cheese for supper. They never wipe their feet.

  Stir widdershins until he is about four inches long. Put him out with the others. (You do not eat the surveyor, whatever did you think? The pudding is suet and plums. He is only the reason you’re in the mood for it.)

  Serves one, these days. My sisters have gone off to be in fairy tales and never write. But the marsh is still wet, and the prince comes Sundays, and there are two hundred newts out there who have had time to think and are turning into quite nice people.
skills:
  - name: Something on the Stove
    icon: skills/granny-sedge/cauldron.jpg
    description: Her cauldron waddles after her and gains an ingredient whenever a unit dies nearby. At eight, it serves the most injured nearby ally a bowl worth 240 HP.
  - name: Hot Ladle
    icon: skills/granny-sedge/ladle.jpg
    cooldownSec: 5
    description: Flings broth for 200 magic damage, plus 20 for each ingredient in the cauldron.
  - name: Mind Your Manners
    icon: skills/granny-sedge/salamander.jpg
    cooldownSec: 15
    description: Turns an enemy within 4.5 meters into a newt for 1.2 seconds. A newt can only walk.
  - name: Wipe Your Feet
    icon: skills/granny-sedge/swamp.jpg
    cooldownSec: 52
    description: Turns a wide area into marsh for 5 seconds. Enemies in it take 110 magic damage a second and cannot dash.
combos:
  - title: Uninvited guest
    steps:
      - Meet the diver with Mind Your Manners.
      - Spread Wipe Your Feet under the newt.
      - Apply Hot Ladle as they wade for the edge.
builds:
  - sourceLabel: Lamprey, Mirefold Newts
    patch: "2.4"
    itemIds: [pilgrim-sandals, tide-orb, rime-staff, ember-tome, hollow-prism, tower-shield]
    emblem: Shepherd
    spell: Hush
  - sourceLabel: "Global #7 Granny Sedge"
    patch: "2.2"
    itemIds: [rune-slippers, comet-rod, ember-tome, star-crown, blight-vial, still-glass]
    emblem: Arcanist
    spell: Sidestep
