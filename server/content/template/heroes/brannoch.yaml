# A fictional example. Each section is optional. Put quotes around a value that contains " #" or ": ".
lore: |
  Brannoch kept the north gate of a city that has long been empty.

  He took the gate with him when he left.
skills:
  - name: Iron Hinges
    description: Takes 10% less damage while standing still.
  - name: Gate Slam
    cooldownSec: 7.5
    description: Stuns the enemies in front of him for one second.
combos:
  - title: Open the fight
    steps:
      - Stun the nearest enemy with Gate Slam.
      - Stand still, so that Iron Hinges absorbs the reply.
builds:
  - sourceLabel: 'Example player #1'
    patch: '1.0'
    itemIds: [marching-boots, granite-plate, warding-cloak, bramble-guard, rally-horn, ember-heart]
    emblem: Tank
    spell: Dash
