lore: |
  Hear now of Hålvek, hewer of hulls, who wrestled the whale-road’s worm and won; who drank the fjord dry for a dare; who, weaponless, in winter, with a wounded knee, slew sixty at the Skerry. So sang the skald in every hall from the Rimewood to the sea.

  The skald was Hålvek. He had been nowhere and slain nothing, but he had a gift, and the halls paid better for the first person. All went well until a village with a real sea serpent pooled its savings and sent for him.

  He meant to slip away by night. But a boy had carved a little wooden Hålvek, and showed it to him. So he went down to the shore, sick with fright, reciting, and discovered that he could do anything so long as it scanned.
skills:
  - name: Grows in the Telling
    icon: skills/halvek/scroll-quill.jpg
    description: Each boast that he makes good permanently adds 12 physical attack and makes him 3% larger, up to eight times.
  - name: Kenning
    icon: skills/halvek/axe-swing.jpg
    cooldownSec: 6.5
    description: Throws his axe 5 meters for 160 physical damage. It returns for 240, and catching it takes 2 seconds off the cooldown.
  - name: Poetic License
    icon: skills/halvek/lyre.jpg
    cooldownSec: 15
    description: Declares that the last hit he took was only a scratch, and recovers 70% of its damage. It must be cast within 1.5 seconds.
  - name: Mighty Boast
    icon: skills/halvek/mighty-horn.jpg
    cooldownSec: 50
    description: Names an enemy hero to the whole map and leaps at them for 380 physical damage. The boast is made good if they fall within 8 seconds. Otherwise he is slowed by 30% for 3 seconds, from shame.
combos:
  - title: A verse for the saga
    steps:
      - Throw Kenning past a wounded target.
      - Make your Mighty Boast while the axe is coming back.
      - Dismiss their strongest hit with Poetic License.
builds:
  - sourceLabel: Floe, Rimewood Stags
    patch: "2.4"
    itemIds: [pilgrim-sandals, war-cleaver, feast-horn, final-harvest, tower-shield, jade-ward]
    emblem: Duelist
    spell: Brand
  - sourceLabel: "Europe #1 Hålvek"
    patch: "2.2"
    itemIds: [steady-greaves, dusk-fang, war-cleaver, glacier-maul, siege-bow, last-light]
    emblem: Stalker
    spell: Sidestep
