title: دنيس أكوا باتسا
aliases: [سمك بالطماطم الكرزية, Orata all'Acqua Pazza]
about: معناه الماء المجنون، وهو مرق خفيف كان صيادو كامبانيا يطبخون فيه صيدهم.
course: main
serves: 2
minutes: {prep: 10, cook: 28}
picture: whole-fish red
steps:
- do: نشوّح الثوم والفلفل المجروش والطماطم في زيت الزيتون على نار متوسطة 5 دقائق.
  add: [garlic 2 (شرائح), chili-flakes 0.25 tsp, cherry-tomato 300 g (أنصاف), olive-oil 4 tbsp]
  timer: 5
  skill: [saute]
  cue: تذبل الطماطم.
- do: نضيف الماء والملح والسمك، ونغطي على نار هادئة 18 دقيقة ونسقيه من المرق بين حين وآخر.
  add: [water 250 ml, salt 1 tsp, sea-bream 800 g (منظف)]
  timer: 18
  skill: [simmer]
  cue: يبيضّ اللحم وينفصل عن الشوك.
- do: نرفع السمك ونغلي المرق 3 دقائق، ثم نصبه عليه مع البقدونس.
  add: [parsley 2 tbsp (مفروم)]
  timer: 3
  skill: [reduce]
  cue: يثخن قليلًا.
