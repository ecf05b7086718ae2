lore: |
  At the bottom of the Drowned Stair there is a door, and behind the door, since before there was salt in the sea, something has been dreaming. Sailors who glimpse it go white. Prophets have filled libraries with what will happen when it rises.

  It has had two visitors in all that time. One cheated at cards. The other knocked, and wiped his boots, and has stayed on as a lodger, sending his suit up to work. From them it has gathered that there is an upstairs, with toast.

  Ulumé is the very tip of one of its arms, dressed in a robe and pushed up through the surface to have a look. She believes that she is blending in. She has learned to say “Good morning, I also have bones.” Everyone has been very nice.
skills:
  - name: The Rest of Her
    icon: skills/ulume/kraken-tentacle.jpg
    description: Every 12 seconds, a tentacle rises from the nearest wall or water and stays for 30. Two basic attacks will drive one back down.
  - name: Friendly Wave
    icon: skills/ulume/tentacle-strike.jpg
    cooldownSec: 5
    description: She waves at a spot for 180 magic damage. Every tentacle within 6 meters of it waves too, for 120 each.
  - name: Small Talk
    icon: skills/ulume/psychic-waves.jpg
    cooldownSec: 14
    description: Says something in her own language. Enemies in a cone take 130 magic damage and have their movement reversed for 1 second.
  - name: A Little More of Her
    icon: skills/ulume/giant-squid.jpg
    cooldownSec: 66
    description: An eye 8 meters wide opens in the ground for 4 seconds, slowing enemies on it by 40%. Three extra tentacles rise at its rim.
combos:
  - title: Introductions
    steps:
      - Show them A Little More of Her.
      - Make Small Talk as they reach the edge, so that they walk back in.
      - Give a Friendly Wave with every arm.
builds:
  - sourceLabel: Tonic, Saltgate Gulls
    patch: "2.4"
    itemIds: [rune-slippers, tide-orb, star-crown, night-chalice, hollow-prism, still-glass]
    emblem: Arcanist
    spell: Shake Off
  - sourceLabel: "Southeast Asia #8 Ulumé"
    patch: "2.3"
    itemIds: [pilgrim-sandals, rime-staff, comet-rod, star-crown, hollow-prism, oak-heart]
    emblem: Arcanist
    spell: Homeward
