title: خبز الحليب الياباني
aliases: [شوكوبان, توست ياباني, خبز التوست, Shokupan]
about: طراوته من عجينة دقيق مطبوخة تحبس الماء في لبّه.
course: bread
serves: 8
minutes: {prep: 35, cook: 33, wait: 130}
equipment: [فرن, قالب توست]
picture: cake cream finger
steps:
- do: نطهو الدقيق والماء مع التحريك 3 دقائق ونتركه يفتر.
  add: [bread-flour 20 g, water 100 ml]
  timer: 3
  cue: يصير معجونًا يترك فيه المضرب أثرًا.
- do: نعجنه مع الدقيق والحليب والبيض والسكر والخميرة والملح، ثم نضيف الزبدة ونعجن حتى يمتد غشاء رقيقًا.
  add: [bread-flour 340 g, milk 120 ml or soy-milk, egg 1, sugar 40 g, yeast 2 tsp, salt 1 tsp, butter 35 g or vegan-butter]
  skill: [knead]
- do: نخمّره مغطى 75 دقيقة حتى يتضاعف.
  wait: 75
  skill: [proof]
- do: نقسمه أثلاثًا نفردها ونلفها، ونصفها في القالب المدهون بالزيت ونغطيها 55 دقيقة.
  add: [vegetable-oil 1 tsp]
  wait: 55
  skill: [shape-dough]
- do: نخبزه في فرن محمّى على 180 درجة 30 دقيقة، ثم نخرجه من القالب ليبرد على شبك.
  timer: 30
  skill: [bake]
  cue: ذهبي أجوف الصوت عند النقر.
