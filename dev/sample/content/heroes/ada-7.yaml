lore: |
  Ferrule Works, calibration log. Unit 1 missed. Unit 2 missed by less. Units 3 through 6 showed steady improvement and were melted down to make each other. Unit 7 struck the target 10,000 times in 10,000 attempts, then asked what had happened to Unit 6.

  Addendum. Unit 7 reports that it can remember being the others. Unit 7 has been informed that this is not possible. Unit 7 has asked whether there are plans for a Unit 8.

  Addendum. The plans for Unit 8 have been shot, from across the river, through a keyhole. Unit 7 has left the premises and taken the guard dog. A note on the bench is signed with a name we did not issue, in seven different hands.
skills:
  - name: Calibration
    icon: skills/ada-7/cyber-eye.jpg
    description: Each consecutive hit on the same target ignores a further 7% of its physical defense, up to seven hits. Changing targets resets the count.
  - name: Keyhole
    icon: skills/ada-7/laser-precision.jpg
    cooldownSec: 9
    description: Fires a very thin round that passes through minions and walls. It deals 340 physical damage to the first hero hit and adds three Calibration stacks.
  - name: Previous Version
    icon: skills/ada-7/backup.jpg
    cooldownSec: 18
    description: Saves her position for 4 seconds. Cast again to return to it and remove all slows.
  - name: Seven Hands
    icon: skills/ada-7/multiple-targets.jpg
    cooldownSec: 49
    description: Her six predecessors appear beside her for 5 seconds. Each repeats her basic attacks for 12% damage.
combos:
  - title: Acceptance test
    steps:
      - Save a safe spot with Previous Version and step forward.
      - Land Keyhole for three Calibration stacks.
      - Activate Seven Hands and stay on that target.
      - Recast Previous Version when they turn on you.
builds:
  - sourceLabel: Ledger, Brasswick Dynamo
    patch: "2.4"
    itemIds: [swift-treads, gale-edge, giant-bane, hawk-lens, red-thirst, last-light]
    emblem: Deadeye
    spell: Shake Off
  - sourceLabel: "Global #7 Ada-7"
    patch: "2.3"
    itemIds: [swift-treads, storm-quiver, gale-edge, hawk-lens, final-harvest, jade-ward]
    emblem: Deadeye
    spell: Sidestep
