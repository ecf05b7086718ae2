lore: |
  For six generations the people of Saltgate lowered hooks into Nerrik’s front garden. They took his neighbors, his livestock and, on one occasion, his hat. He wrote to the harbormaster, but the ink ran.

  So he studied the sport. He built a rod from a narwhal’s tusk, tied a meat pie to the line, and cast it up onto the quay. By noon he had landed two dockers and a magistrate. He measured them, had his portrait made holding the magistrate, and put them all back.

  Saltgate calls this an act of war and has taken it to Threeways. Nerrik attends gladly. He has heard that there is a walrus there of record size, and he has been saving a special pie.
skills:
  - name: Tight Line
    icon: skills/nerrik/fishing-pole.jpg
    description: Basic attacks against a hooked enemy deal up to 35% more damage as the line stretches. It snaps beyond 6 meters.
  - name: Long Cast
    icon: skills/nerrik/fishing-hook.jpg
    cooldownSec: 9
    description: Hooks the first hero hit for 5 seconds and deals 210 physical damage. He can attack a hooked enemy at any distance, and it is 20% slower when moving away.
  - name: Slip the Net
    icon: skills/nerrik/fish-escape.jpg
    cooldownSec: 10.5
    description: Slides 3 meters on a wave. Half of the cooldown is refunded if an enemy is still hooked when he stops.
  - name: Catch of the Day
    icon: skills/nerrik/lucky-fisherman.jpg
    cooldownSec: 38
    description: Hoists the hooked enemy into the air for 1 second, dealing 300 physical damage plus 90 for each second it spent on the line.
combos:
  - title: Play the fish
    steps:
      - Hook a hero with Long Cast.
      - Use Slip the Net to keep Tight Line stretched.
      - Land Catch of the Day after the fourth second.
builds:
  - sourceLabel: Bilge, Saltgate Gulls
    patch: "2.4"
    itemIds: [swift-treads, gale-edge, glacier-maul, hawk-lens, siege-bow, red-thirst]
    emblem: Deadeye
    spell: Tailwind
  - sourceLabel: "Global #9 Nerrik"
    patch: "2.2"
    itemIds: [steady-greaves, war-cleaver, giant-bane, gale-edge, red-thirst, last-light]
    emblem: Duelist
    spell: Sidestep
