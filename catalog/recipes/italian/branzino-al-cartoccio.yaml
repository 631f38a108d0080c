title: قاروص في الورق
aliases: [سمك سي باس بورق الزبدة, Branzino al Cartoccio]
about: ينضج السمك ببخاره في صرّة مغلقة لا تُفتح إلا على المائدة.
course: main
serves: 2
minutes: {prep: 15, cook: 25}
equipment: [فرن]
picture: whole-fish white
steps:
- do: نملّح السمك ونحشو بطنه بالليمون والبقدونس والثوم.
  add: [sea-bass 800 g (منظف), salt 0.75 tsp, lemon 1 (شرائح), parsley 15 g, garlic 2]
- do: نضعه على ورق الزبدة مع الطماطم والزيتون وزيت الزيتون، ونطوي الأطراف بإحكام.
  add: [baking-paper 2, cherry-tomato 150 g (أنصاف), black-olive 40 g, olive-oil 2 tbsp]
- do: نخبزه في فرن مسخّن مسبقًا على 200 درجة 25 دقيقة، ونفتح الصرّة بحذر من البخار.
  timer: 25
  skill: [bake]
  cue: يبيضّ اللحم وينفصل عن الشوك.
