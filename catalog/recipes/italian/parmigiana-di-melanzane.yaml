title: بارميجانا الباذنجان
aliases: [باذنجان بالبارميزان, صينية باذنجان بالموزاريلا, Eggplant Parmigiana]
about: طبقات باذنجان مقلي تتنازع نابولي وصقلية نسبتها.
course: main
serves: 6
minutes: {prep: 30, cook: 85, wait: 50}
equipment: [فرن]
picture: tray-bake red square
steps:
- do: نملّح الباذنجان ونتركه في مصفاة 30 دقيقة، ثم نجففه.
  add: [eggplant 1.3 kg (شرائح طولية), salt 2 tsp]
  wait: 30
  skill: [drain]
- do: نقلّب الثوم في زيت الزيتون، ونضيف الطماطم المصفاة والملح ونطهو على نار هادئة 20 دقيقة.
  add: [garlic 2, olive-oil 2 tbsp, passata 800 g, salt 0.5 tsp]
  timer: 20
  skill: [reduce]
  cue: تثخن الصلصة.
- do: نقلي الباذنجان في زيت غزير حرارته 175 درجة دقيقتين لكل وجه، ونصفيه جيدًا.
  add: [vegetable-oil]
  timer: 2
  skill: [deep-fry]
  cue: يصير ذهبيًا.
- do: نرتب طبقات من الصلصة والباذنجان والموزاريلا والريحان والبارميزان، ونخبز في فرن مسخّن مسبقًا على 190 درجة 35 دقيقة.
  add: [mozzarella 350 g or vegan-cheese, basil 15 g, parmesan 100 g optional]
  timer: 35
  skill: [layer, bake]
  cue: يتحمر الوجه.
- do: نتركها 20 دقيقة لتتماسك.
  wait: 20
