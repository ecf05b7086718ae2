lore: |
  A student came to the ruined temple in the Greenvault and found Xhiri with her hands folded. He asked, “Master, for what do you pray?” She did not answer. Deeply impressed, he sat down beside her.

  Others joined them. They swept the courtyard and copied her posture. In the sixth year they wrote a book about her silence, and in the ninth they divided into two schools over what it meant. Moss grew on her shoulders. Pilgrims came from as far as Highmarch, and many went home healed.

  In the twelfth year, a very large moth that had been living in the rafters finally came down. It was over before the bell rope stirred. Xhiri cleaned her hands, noticed four hundred monks, and asked, “Have you been here long?”
skills:
  - name: Stillness
    icon: skills/xhiri/meditation.jpg
    description: After 2.5 seconds without moving, Xhiri blends into the scenery and her next skill deals 60% more damage.
  - name: Folded Hands
    icon: skills/xhiri/prayer.jpg
    cooldownSec: 7
    description: Snatches the first enemy within 3.5 meters, dealing 300 physical damage and holding them for 0.5 seconds.
  - name: Molt
    icon: skills/xhiri/leaf-skeleton.jpg
    cooldownSec: 16
    description: Slips 4 meters backward out of her skin, removing all slows. This does not count as moving.
  - name: The Twelfth Year
    icon: skills/xhiri/quick-slash.jpg
    cooldownSec: 38
    description: Leaps up to 6 meters and strikes a small spot with both blades for 640 physical damage. A miss leaves her unable to act for 1 second.
combos:
  - title: The moth comes down
    steps:
      - Settle into Stillness beside a path.
      - Strike with The Twelfth Year when the target stops to attack.
      - Catch them with Folded Hands as they run.
      - Molt out of reach.
builds:
  - sourceLabel: "Global #2 Xhiri"
    patch: "2.4"
    itemIds: [hunting-knife, dusk-fang, final-harvest, siege-bow, echo-blade, last-light]
    emblem: Stalker
    spell: Quarry
  - sourceLabel: Squall, Saltgate Gulls
    patch: "2.3"
    itemIds: [hunting-knife, pilgrim-sandals, dusk-fang, war-cleaver, siege-bow, jade-ward]
    emblem: Stalker
    spell: Quarry
