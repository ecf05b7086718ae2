lore: |
  You will know she is near when the eaves begin to drip. Then the smell of mud; then a green haze on the birches that vanishes if you look straight at it. Then, if you are up early, a tall shape at the edge of the Rimewood with birds quarreling in her antlers, bending to study a line of footprints in the last of the snow.

  Elka has followed those footprints for three hundred years. She only wants to say thank you, since without winter there would be nothing for her to be. But the snow melts as she reaches it, and the archer is always one day ahead.

  She has heard that at Threeways all seasons must stand on the same field. She has brought flowers. She cannot help that.
skills:
  - name: In Her Footsteps
    icon: skills/elka/deer-track.jpg
    description: A flower opens behind Elka every 3 seconds and lasts for 12. An ally who steps on one recovers 70 HP.
  - name: Green Path
    icon: skills/elka/grass.jpg
    cooldownSec: 12
    description: Grows a strip of meadow 10 meters long for 4 seconds. Allies on it move 30% faster and ignore slows.
  - name: Bramble Snare
    icon: skills/elka/thorny-vine.jpg
    cooldownSec: 10.5
    description: Every open flower grows thorns. Enemies beside one take 160 magic damage and are rooted for 1 second.
  - name: Sudden Spring
    icon: skills/elka/spiral-bloom.jpg
    cooldownSec: 56
    description: Twelve flowers open in a wide ring around her, and the ground inside counts as brush for 6 seconds.
combos:
  - title: The garden gate
    steps:
      - Bring your team in along Green Path.
      - Cast Sudden Spring around the fight.
      - Trigger Bramble Snare as enemies try to cross the ring.
builds:
  - sourceLabel: Antler, Rimewood Stags
    patch: "2.4"
    itemIds: [pilgrim-sandals, spring-flask, mercy-bell, tide-orb, oak-heart, mist-cloak]
    emblem: Shepherd
    spell: Second Wind
  - sourceLabel: "Global #8 Elka"
    patch: "2.3"
    itemIds: [rune-slippers, scout-lantern, rime-staff, rally-banner, blight-vial, still-glass]
    emblem: Wayfarer
    spell: Tailwind
