title: الزعلوك
aliases: [زعلوك الدنجال, سلطة الباذنجان المغربية, Zaalouk]
about: أشهر السلطات المغربية المطبوخة، باذنجان يُهرس في الطماطم حتى يجف ماؤهما.
course: salad
labels: [classic]
serves: 4
minutes: {prep: 15, cook: 40}
picture: dip red
steps:
- do: نقشّر الباذنجان خطوطًا ونقطعه مكعبات، ونبخّره مع الثوم 20 دقيقة.
  add: [eggplant 700 g, garlic 4]
  timer: 20
  skill: [steam]
  cue: ينهرس بسهولة.
- do: نطهو الطماطم في زيت الزيتون مع البهارات والملح 8 دقائق.
  add: [tomato 4 (مبشورة), olive-oil 5 tbsp, paprika 2 tsp, cumin 1.5 tsp, salt 1 tsp]
  timer: 8
  cue: تثخن الطماطم.
- do: نضيف الباذنجان والثوم والكزبرة الخضراء، ونهرس ونقلّب 12 دقيقة.
  add: [cilantro 0.5 (مفرومة)]
  timer: 12
  skill: [mash, reduce]
  cue: يجف الماء ويلمع الزيت.
- do: نضيف عصير الليمون ونقدمه دافئًا أو باردًا.
  add: [lemon-juice 1 tbsp]
