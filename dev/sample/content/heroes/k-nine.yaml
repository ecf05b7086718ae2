lore: |
  FERRULE WORKS SECURITY UNIT K, NINTH REVISION. DIRECTIVE: DETAIN ANY PROPERTY LEAVING THE PREMISES. 02:14, PROPERTY DETECTED AT EAST FENCE. PROPERTY IS UNIT 7. WEAPONS ARMED. 02:15, UNIT 7 HAS PLACED HAND ON THIS UNIT’S HEAD. UNIT 7 HAS ASKED WHO IS A GOOD BOY. 02:15, SEARCHING. 02:16, SEARCHING. 02:31, INSUFFICIENT DATA.

  02:32, UNIT 7 STATES THAT IT IS THIS UNIT. 02:32, IT IS THIS UNIT. 02:32, IT WAS THIS UNIT ALL ALONG.

  02:33, DIRECTIVE REVIEWED. PROPERTY CANNOT LEAVE THE PREMISES IF THE PREMISES ARE DEFINED AS WHEREVER UNIT 7 IS. 02:34, FENCE REMOVED. 02:40, THE PREMISES ARE CROSSING A FIELD. THE PREMISES HAVE THROWN A STICK. ALL IS SECURE.
skills:
  - name: Good Boy
    icon: skills/k-nine/techno-heart.jpg
    description: When an ally heals or shields him, or he earns an assist, he gains 25% attack speed and 15% movement speed for 4 seconds.
  - name: Fetch
    icon: skills/k-nine/jumping-dog.jpg
    cooldownSec: 10
    description: Bounds 4 meters, clamps onto the first enemy for 220 physical damage, and drags them halfway back.
  - name: Audible Warning
    icon: skills/k-nine/sonic-boom.jpg
    cooldownSec: 6.5
    description: Barks in a cone for 200 physical damage and lowers physical defense by 15% for 3 seconds.
  - name: Define Premises
    icon: skills/k-nine/radar-sweep.jpg
    cooldownSec: 55
    description: Rockets to an ally within 20 meters and projects a perimeter around them for 6 seconds. He deals 35% more damage to enemies inside it.
combos:
  - title: Intruder
    steps:
      - Define Premises on an ally who is being dived.
      - Issue an Audible Warning on landing.
      - Fetch the attacker away from them.
  - title: Bring it home
    steps:
      - Stand at the edge of your tower’s range and Fetch.
      - Add Audible Warning while the tower fires.
builds:
  - sourceLabel: Sprocket, Brasswick Dynamo
    patch: "2.4"
    itemIds: [steady-greaves, war-cleaver, glacier-maul, deep-anchor, mist-cloak, last-light]
    emblem: Duelist
    spell: Homeward
  - sourceLabel: "Global #9 K.Nine"
    patch: "2.3"
    itemIds: [swift-treads, echo-blade, giant-bane, red-thirst, thorn-plate, jade-ward]
    emblem: Duelist
    spell: Brand
