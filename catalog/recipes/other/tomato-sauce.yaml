title: صلصة طماطم
aliases: [صلصة حمراء, تسبيكة, صلصة بندورة, صوص طماطم, Basic Tomato Sauce]
about: صلصة مسبّكة من الطماطم الطازجة، أساس للمعكرونة والخضار المطبوخة. تبقى في الثلاجة 4 أيام.
course: sauce
labels: [classic]
serves: 6
minutes: {prep: 10, cook: 45}
equipment: [خلاط]
picture: sauce red
steps:
- do: نقطع الطماطم ونضربها في الخلاط حتى تنعم.
  add: [tomato 1 kg (ناضجة)]
  skill: [blend]
- do: نشوّح البصل في الزيت على نار متوسطة 7 دقائق.
  add: [onion 1 (مفروم ناعمًا), vegetable-oil 3 tbsp]
  timer: 7
  skill: [saute]
  cue: يلين ويصفرّ.
- do: نقلّب معه الثوم ومعجون الطماطم دقيقة.
  add: [garlic 3 (مهروس), tomato-paste 2 tbsp]
  timer: 1
  cue: تفوح رائحة الثوم ويغمق المعجون.
- do: نصب الطماطم مع الملح والفلفل الأسود والسكر، ونتركها تغلي برفق على نار دون المتوسطة والغطاء موارب 35 دقيقة، ونحركها بين حين وآخر.
  add: [salt 1 tsp, black-pepper 0.25 tsp, sugar 0.5 tsp optional]
  timer: 35
  skill: [reduce]
  cue: تثخن ويلمع الزيت على أطرافها.
