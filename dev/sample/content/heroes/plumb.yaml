lore: |
  Salvage log, the Drowned Stair. 9:10, diver down. 9:40, diver reports steps continuing below the chart. 10:25, four hundred fathoms; diver reports a handrail. 11:05, all line paid out. Diver asks for more. 11:30, spliced on the anchor cable. 12:15, diver reports a door, and a mat. 12:16, diver says he is going to knock.

  4:50, two tugs on the line. Hauled up. Suit is in good order and walked aboard unassisted. Faceplate shows only water. Asked if he was all right in there, and he gave a thumbs-up.

  Have discussed it with the crew. He is punctual, he no longer needs air, and he still sends his wages to his sister. We have agreed not to open the helmet.
skills:
  - name: Pressure
    icon: skills/plumb/speedometer.jpg
    description: Enemies within 3 meters are slowed by a further 6% each second that they stay there, up to 30%.
  - name: Haul Away
    icon: skills/plumb/anchor.jpg
    cooldownSec: 13
    description: Throws his anchor 8 meters for 240 physical damage. A hero with less current HP than Plumb is pulled to him. Anything else, including terrain, pulls him to it.
  - name: Purge Valve
    icon: skills/plumb/valve.jpg
    cooldownSec: 8.5
    description: Vents seawater for 170 magic damage. Enemies at full Pressure are stunned for 1.25 seconds.
  - name: Four Hundred Fathoms
    icon: skills/plumb/drowning.jpg
    cooldownSec: 62
    description: Sinks through the ground with an adjacent hero. Both are gone for 3 seconds, and the victim comes back at full Pressure.
combos:
  - title: Down and up
    steps:
      - Catch a carry with Haul Away.
      - Take them to Four Hundred Fathoms while your team gathers.
      - Open Purge Valve the instant you surface.
  - title: Remove the bodyguard
    steps:
      - Haul Away to a wall beside their support.
      - Sink them with Four Hundred Fathoms as your assassin dives.
builds:
  - sourceLabel: "Global #1 Plumb"
    patch: "2.4"
    itemIds: [pilgrim-sandals, oak-heart, scout-lantern, deep-anchor, cinder-mail, jade-ward]
    emblem: Wayfarer
    spell: Sidestep
  - sourceLabel: Curfew, Vael Nocturne
    patch: "2.4"
    itemIds: [steady-greaves, spring-flask, oak-heart, tower-shield, mist-cloak, last-light]
    emblem: Bulwark
    spell: Hush
