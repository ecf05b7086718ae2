lore: |
  Begin with a square. The prisoner in the Isles’ deepest cell had only one, her own death warrant, and one night. Fold it in half, so that the governor’s seal is on the inside. That is the heart.

  Bring the corners to the center. She had made lanterns for forty years and did not need to see. Crease firmly, thinking of the daughter you meant to have. Reverse the fold for the hands. Make the edges sharper than is usual. At dawn, when you hear the keys, breathe once into the opening at the base and post her through the bars.

  Eleven officials signed that warrant. Jin-Sae can read their names whenever she unfolds her arm. Seven have been crossed out. She avoids rain.
skills:
  - name: Thousand Cuts
    icon: skills/jin-sae/crossed-slashes.jpg
    description: Her dashes leave a crease on the ground for 4 seconds. When two creases cross, enemies at the crossing take 240 physical damage and Paper Step resets.
  - name: Paper Step
    icon: skills/jin-sae/paper-plane.jpg
    cooldownSec: 6.5
    description: Dashes 4 meters edge first, dealing 160 physical damage along the way.
  - name: Crane Fold
    icon: skills/jin-sae/paper-crane.jpg
    cooldownSec: 12
    description: Releases a paper crane that glides forward for 3 seconds. Cast again to dash to it.
  - name: Corners to the Center
    icon: skills/jin-sae/cootie-catcher.jpg
    cooldownSec: 36
    description: Retraces every crease in 0.8 seconds, untargetable, dealing 190 physical damage along each. She ends where the oldest one began.
combos:
  - title: The simple cross
    steps:
      - Send Crane Fold past the target’s left side and dash to it.
      - Paper Step back through them, across the first crease.
      - Use the reset from Thousand Cuts to leave.
  - title: The star
    steps:
      - Enter from safety with Crane Fold.
      - Cross your own line with Paper Step three times, turning sharply after each.
      - Cast Corners to the Center before the first crease fades.
builds:
  - sourceLabel: Kite, Lantern Nine
    patch: "2.4"
    itemIds: [hunting-knife, steady-greaves, dusk-fang, final-harvest, siege-bow, jade-ward]
    emblem: Stalker
    spell: Quarry
  - sourceLabel: "Global #1 Jin-Sae"
    patch: "2.4"
    itemIds: [hunting-knife, dusk-fang, feast-horn, war-cleaver, final-harvest, last-light]
    emblem: Stalker
    spell: Quarry
