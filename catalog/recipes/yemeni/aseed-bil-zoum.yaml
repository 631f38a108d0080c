title: عصيد بالزوم
aliases: [عصيد باللبن, عصيد وزوم, Aseed with Zoum]
about: "غداء قرى إب والجبال: عصيد الذرة محاطًا باللبن المطبوخ بالثوم والزعتر."
course: main
serves: 4
minutes: {prep: 20, cook: 40}
equipment: [محواش خشبي]
picture: porridge cream dome
steps:
- do: نغلي الماء والملح، ونضيف دقيق الذرة الرفيعة تدريجيًا ونعصده على نار هادئة 30 دقيقة.
  group: للعصيد
  add: [water 1.25 l, salt 1 tsp, sorghum-flour 400 g]
  timer: 30
  skill: [beat-porridge]
  cue: يصير أملس ويترك جوانب القدر.
- do: نخفق اللبن البارد بدقيق الذرة الرفيعة والثوم والزعتر والكمون والملح.
  group: للزوم
  add: [buttermilk 750 ml, sorghum-flour 1 tbsp, garlic 3 (مهروس), dried-thyme 1 tsp, cumin 0.5 tsp, salt 0.75 tsp]
  skill: [whisk]
- do: نحركه دون توقف على نار متوسطة 10 دقائق.
  timer: 10
  skill: [cook-yogurt]
  cue: يغلي ويثخن قليلًا.
- do: نكوّم العصيد ونصب الزوم حوله والسمن في وسطه.
  add: [ghee 2 tbsp]
