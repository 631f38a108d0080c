title: ماكريل ياباني مشوي بالملح
aliases: [سابا شيوياكي, Saba Shioyaki]
about: سمك الفطور الياباني، يُملّح أولًا ليخرج ماؤه ومعه زفارته.
course: main
serves: 2
minutes: {prep: 8, cook: 10, wait: 20}
equipment: [فرن]
picture: fillet golden
steps:
- do: نرش الماكريل بالملح ونتركه 20 دقيقة، ثم نجففه ونحز جلده.
  add: [mackerel 350 g (فيليه بالجلد), salt 1 tsp]
  wait: 20
- do: نضعه وجلده إلى أعلى تحت شواية الفرن الحامية 10 دقائق.
  timer: 10
  skill: [broil]
  cue: ينتفخ الجلد ويبيضّ اللحم.
- do: نقدمه مع الفجل الأبيض والليمون.
  add: [daikon 100 g (مبشور), lemon 0.5]
