title: سلطة أسود
aliases: [سلطة اسود سودانية, سلطة أسود بالدكوة, Salatat Aswad]
about: الأسود هو الباذنجان في السودان، يُقلى ويُهرس بالدكوة والليمون.
course: salad
serves: 4
minutes: {prep: 15, cook: 20}
picture: dip brown
steps:
- do: نقشّر الباذنجان ونقطعه شرائح، ونقليه في الزيت على دفعات 20 دقيقة ونصفيه.
  add: [eggplant 2, vegetable-oil 0.5 cup]
  timer: 20
  skill: [pan-fry]
  cue: يصير ذهبيًا طريًا.
- do: نخفق زبدة الفول السوداني مع الزبادي وعصير الليمون والثوم والملح.
  add: [peanut-butter 3 tbsp or sunflower-seed-butter, yogurt 120 g optional, lime-juice 2 tbsp, garlic 2, salt 0.75 tsp]
- do: نهرس فيها الباذنجان خشنًا، ونضيف الطماطم والفلفل.
  add: [tomato 1 (مفرومة), green-chili 1]
  skill: [mash]
