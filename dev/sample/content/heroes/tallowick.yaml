lore: |
  My Lantern, by Posy Marl, age 7. I made him for Harvest Home. I did the teeth myself. You put them on the gate so that people who are away can find the house. My dad is away. He went to be a soldier for the Heralds’ road and Mum says it is a long road.

  I told my lantern do NOT go out until he is back. All the other ones went out and got soft but mine did not. Then it was winter and he still did not. Then one day he climbed off the gate and said he thought he might be more use somewhere higher up, where there are lots of people.

  Now he is famous and burns very bright. You can see him from nearly anywhere. So it should be soon.
skills:
  - name: Burn Low
    icon: skills/tallowick/candle-light.jpg
    description: His skills cost 4% of his current HP instead of mana. Below half HP, he deals 24% more damage.
  - name: Spit Seeds
    icon: skills/tallowick/three-burning-balls.jpg
    cooldownSec: 2.5
    description: Spits three burning seeds, one after another, for 75 magic damage each.
  - name: Fresh Candle
    icon: skills/tallowick/candles.jpg
    cooldownSec: 16
    description: Seals himself in wax, gaining a shield equal to 35% of his missing HP for 4 seconds.
  - name: Seen from Anywhere
    icon: skills/tallowick/lantern-flame.jpg
    cooldownSec: 58
    description: Blazes for 5 seconds, dealing 150 magic damage a second to nearby enemies. Allies anywhere on the map move 40% faster toward him.
combos:
  - title: Light the way home
    steps:
      - Trade with Spit Seeds until Burn Low is active.
      - Put in a Fresh Candle when they commit to the kill.
      - Cast Seen from Anywhere and hold on until your team arrives.
builds:
  - sourceLabel: "Global #1 Tallowick"
    patch: "2.4"
    itemIds: [rune-slippers, ember-tome, star-crown, jade-ward, hollow-prism, still-glass]
    emblem: Arcanist
    spell: Hold Fast
  - sourceLabel: Kindling, Rimewood Stags
    patch: "2.2"
    itemIds: [steady-greaves, rime-staff, ember-tome, oak-heart, cinder-mail, last-light]
    emblem: Duelist
    spell: Sidestep
