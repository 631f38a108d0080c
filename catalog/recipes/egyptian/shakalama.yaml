title: شكلمة
aliases: [شكلمة جوز الهند, Egyptian Shakalama]
about: أكوام جوز هند محمرة الأطراف طرية القلب، تُباع بجوار البسبوسة.
course: sweet
serves: 8
minutes: {prep: 15, cook: 16, wait: 20}
equipment: [فرن]
picture: biscuits golden dome
steps:
- do: نخفق بياض البيض والسكر والفانيليا بالشوكة حتى يرغي.
  add: [egg-white 3, sugar 150 g, vanilla 1 tsp]
  skill: [whisk]
- do: نقلّب فيه جوز الهند والعسل، ونتركه 20 دقيقة.
  add: [desiccated-coconut 220 g, honey 1 tbsp]
  wait: 20
- do: نكوّمه بالملعقة على ورق الزبدة، ونخبزه في فرن مسخّن مسبقًا على 170 درجة 16 دقيقة.
  add: [baking-paper 1]
  timer: 16
  skill: [bake]
  cue: تتحمر القمم والأطراف.
