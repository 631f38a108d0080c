title: تورتيلي بالقرع العسلي
aliases: [رافيولي اليقطين, Tortelli di Zucca]
about: طبق مانتوفا الحلو المالح، يدخل بسكويت اللوز في حشوته.
course: main
serves: 4
minutes: {prep: 70, cook: 60, wait: 30}
equipment: [فرن, نشّابة أو آلة باستا]
picture: dumplings orange square
steps:
- do: نشوي القرع في فرن مسخّن مسبقًا على 200 درجة 40 دقيقة.
  add: [pumpkin 800 g (شرائح)]
  timer: 40
  skill: [roast]
  cue: يطرى ويجف سطحه.
- do: نهرس لبّه مع بسكويت اللوز والبارميزان وجوزة الطيب والملح، ونتركه يبرد.
  add: [amaretti 50 g or breadcrumb (مطحون), parmesan 80 g, nutmeg 0.25 tsp, salt 0.5 tsp]
  skill: [mash]
- do: نعجن الدقيق والبيض حتى تنعم العجينة، ونغطيها 30 دقيقة.
  add: [flour 300 g, egg 3]
  wait: 30
  skill: [knead]
- do: نفردها بسمك 1 مم ونقطعها مربعات ضلعها 8 سم، ونحشوها ونطويها مستطيلات محكمة بلا هواء.
  skill: [fresh-pasta, seal-pastry]
- do: نسلقها في ماء مغلي مملح 4 دقائق، ونسقيها الزبدة المذابة مع المريمية.
  add: [water, salt, butter 70 g, fresh-sage 8]
  timer: 4
  skill: [boil-pasta]
  cue: تطفو وتلين حوافها.
