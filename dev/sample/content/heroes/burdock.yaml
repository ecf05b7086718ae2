lore: |
  Dear Mum, I have arrived and it is not nearly as dangerous as you said. There is a dragon but he is on our side about half the time. I have been given a lane.

  I know it should have been one of the big ones who came, but the Heralds want to put their road straight through the warren, and somebody had to contest it, and I was the one who did not step backward quickly enough. It turns out that keeping crows off the lettuces is very good training. I am frightened all day long and the others say that is called map awareness.

  Love to Sorrel, Yarrow, Vetch, Clover, Other Clover and the rest. Please do not let them have my bed. Your 43rd, Burdock.
skills:
  - name: Nerves
    icon: skills/burdock/heart-beats.jpg
    description: His ears stand up when an unseen enemy hero is within 8 meters. While any enemy hero is that close, he has 20% more attack speed.
  - name: Crow Scarer
    icon: skills/burdock/split-arrows.jpg
    cooldownSec: 6
    description: His next three attacks each fire two extra bolts at nearby enemies for 40% damage.
  - name: Bolt Hole
    icon: skills/burdock/dig-hole.jpg
    cooldownSec: 12
    description: Dives underground and surfaces 4 meters away. He cannot be targeted during the 0.6 seconds that this takes.
  - name: The Whole Family
    icon: skills/burdock/rabbit.jpg
    cooldownSec: 44
    description: Forty-two siblings stampede along a wide line, dealing 540 physical damage and carrying enemies 3 meters with them.
combos:
  - title: Run away, but effectively
    steps:
      - When Nerves triggers, use Bolt Hole toward your tower.
      - Send The Whole Family at whoever follows.
      - Turn around and fire Crow Scarer.
builds:
  - sourceLabel: "Global #4 Burdock"
    patch: "2.4"
    itemIds: [swift-treads, gale-edge, hawk-lens, red-thirst, siege-bow, last-light]
    emblem: Deadeye
    spell: Second Wind
  - sourceLabel: Duckweed, Mirefold Newts
    patch: "2.4"
    itemIds: [swift-treads, storm-quiver, giant-bane, gale-edge, barbed-hook, mist-cloak]
    emblem: Deadeye
    spell: Shake Off
