lore: |
  Brasswick has eight thousand chimneys and used to send children up all of them. The sweeps had a rule: count in at the bottom, count out at the top. One evening in the great stack at Ferrule Works they counted twelve in and thirteen out.

  Nobody liked to say anything. The extra one had a mask like theirs and a cough like theirs, and worked hard, so they gave it a share of the bread. When the foreman came to dock their pay, it looked at him, and every chimney in the street breathed in.

  There are laws about sweeps now. They were won at Threeways, one match at a time. The other twelve are grandparents, and still leave a crust on the hearth.
skills:
  - name: Smudge
    icon: skills/soot/powder.jpg
    description: Basic attacks deal magic damage and leave a layer of soot for 5 seconds, up to five layers. Each layer lowers magic defense by 3.
  - name: Stray Spark
    icon: skills/soot/match-head.jpg
    cooldownSec: 7
    description: Flicks an ember that deals 150 magic damage and burns away the target’s soot for 65 more per layer.
  - name: Up the Flue
    icon: skills/soot/chimney.jpg
    cooldownSec: 15
    description: Becomes smoke for 1.2 seconds, moving 50% faster and passing through units. Enemies it passes gain two layers.
  - name: Pea-Souper
    icon: skills/soot/fog.jpg
    cooldownSec: 52
    description: Fills a large area with smog for 5 seconds. Enemies inside cannot see out and gain a layer each second. A Stray Spark hits all of them at once.
combos:
  - title: Chimney fire
    steps:
      - Cover the objective with Pea-Souper.
      - Attack from outside it while Smudge builds.
      - Throw Stray Spark just before the smog lifts.
builds:
  - sourceLabel: Ledger, Brasswick Dynamo
    patch: "2.4"
    itemIds: [swift-treads, storm-quiver, ember-tome, star-crown, hollow-prism, still-glass]
    emblem: Deadeye
    spell: Shake Off
  - sourceLabel: "Global #13 Soot"
    patch: "2.3"
    itemIds: [rune-slippers, tide-orb, rime-staff, ember-tome, star-crown, hollow-prism]
    emblem: Arcanist
    spell: Sidestep
