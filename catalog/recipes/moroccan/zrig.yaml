title: الزريك الصحراوي
aliases: [زريق, Zrig]
about: لبن مخفف محلّى يُقدَّم للضيف في قدح خشبي قبل الشاي.
course: drink
serves: 4
minutes: {prep: 5}
picture: cold-drink white
steps:
- do: نخفق اللبن الرائب مع السكر حتى يذوب.
  add: [buttermilk 600 ml, sugar 3 tbsp]
  skill: [whisk]
- do: نضيف الماء البارد ونخفق حتى يرغي، ونقدمه فورًا.
  add: [water 400 ml]
