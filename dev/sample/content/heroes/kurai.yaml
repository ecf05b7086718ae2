lore: |
  Every autumn the people of the Lantern Isles beat drums to drive the demon back up the mountain. Every autumn for six hundred years, Kurai came down anyway, was drummed at, and went home. It never crossed anyone’s mind that he came for the drumming.

  Then there was a year of fever, and nobody had the strength. The demon stood in the silent street, nine feet tall, waiting. At last he went into the shrine, carried out the great drum, and drove himself out of town with it, so magnificently that the sick got up to watch and the fever left too, assuming that it was meant.

  He has led the parade ever since. At the end, the children still throw beans at him, and he still runs away. Tradition matters.
skills:
  - name: Keep Time
    icon: skills/kurai/metronome.jpg
    description: A beat sounds once a second. Attacks and skills that land on it deal 20% more damage and heal him for 35 HP.
  - name: Downbeat
    icon: skills/kurai/wood-club.jpg
    cooldownSec: 4
    description: Brings both drumsticks down for 260 physical damage. On the beat, it also slows by 40% for 1 second.
  - name: Parade Step
    icon: skills/kurai/quake-stomp.jpg
    cooldownSec: 11
    description: Stamps 2.5 meters forward. If he lands on the beat he can step again, up to three times in all.
  - name: Festival Drum
    icon: skills/kurai/drum.jpg
    cooldownSec: 48
    description: Shoulders the great drum for 7 seconds. Every hit on the beat sends out a shock wave for 130 physical damage, and the fourth in a row knocks enemies into the air.
combos:
  - title: Two bars
    steps:
      - Close the gap with Parade Step on three beats running.
      - Raise Festival Drum on the fourth.
      - Keep Time with three basic attacks.
      - Land Downbeat for the knock-up.
builds:
  - sourceLabel: "Global #1 Kurai"
    patch: "2.4"
    itemIds: [steady-greaves, war-cleaver, feast-horn, cinder-mail, siege-bow, last-light]
    emblem: Duelist
    spell: Shake Off
  - sourceLabel: Bulrush, Mirefold Newts
    patch: "2.3"
    itemIds: [iron-sabatons, echo-blade, war-cleaver, oak-heart, mist-cloak, final-harvest]
    emblem: Duelist
    spell: Sidestep
