lore: |
  Lightning killed his teacher on a clear day, in the middle of a sentence. She had been saying, “The whole art of the sword is simply…”

  Raijo climbed the highest peak in the Isles and demanded the rest. He stood in every storm for twenty years with his blade drawn. He was struck eleven times. The twelfth time, he parried.

  The bolt lives in his scabbard now and is, he has found, no more talkative than he is. It does not know what she was going to say. It is sorry. They travel together, fighting the best opponents they can find, in case one of them should happen to demonstrate it. Lately he has begun to suspect that she had finished.
skills:
  - name: Sheathed Storm
    icon: skills/raijo/scabbard.jpg
    description: After 2 seconds without attacking, he sheathes his sword. His next basic attack deals 190% damage and reaches 1 meter farther.
  - name: Clear Sky
    icon: skills/raijo/lightning-saber.jpg
    cooldownSec: 8
    description: Flashes 4 meters in a line. Thunder follows the same path 1 second later for 280 physical damage.
  - name: Answer
    icon: skills/raijo/riposte.jpg
    cooldownSec: 12
    description: Parries everything for 0.6 seconds. If he stops a hero’s skill, his sword is sheathed at once and half of the cooldown is refunded.
  - name: Simply
    icon: skills/raijo/katana.jpg
    cooldownSec: 45
    description: One cut, for 500 physical damage. It gains 150 for each successful Answer in the last 20 seconds.
combos:
  - title: Question and reply
    steps:
      - Open with the long attack from Sheathed Storm.
      - Answer their response and strike again.
      - Pass through them with Clear Sky.
      - Cast Simply as the thunder arrives.
builds:
  - sourceLabel: Ninepin, Lantern Nine
    patch: "2.4"
    itemIds: [pilgrim-sandals, echo-blade, dusk-fang, hawk-lens, siege-bow, last-light]
    emblem: Duelist
    spell: Sidestep
  - sourceLabel: "Global #4 Raijo"
    patch: "2.3"
    itemIds: [steady-greaves, war-cleaver, red-thirst, final-harvest, tower-shield, jade-ward]
    emblem: Duelist
    spell: Brand
