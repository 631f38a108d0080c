title: سباغيتي بصلصة الطماطم والريحان
aliases: [سباجيتي بومودورو, اسباجتي نابوليتانا, مكرونة ريد صوص, Spaghetti al Pomodoro]
about: طبق نابولي اليومي، تكمل فيه المعكرونة نضجها داخل الصلصة.
course: main
labels: [classic, kids]
serves: 4
minutes: {prep: 10, cook: 30}
picture: long-pasta red
steps:
- do: نشوّح الثوم في زيت الزيتون على نار هادئة دقيقتين.
  add: [garlic 2 (مدقوق), olive-oil 4 tbsp]
  timer: 2
  skill: [saute]
  cue: تفوح رائحته دون أن يسمرّ.
- do: نضيف الطماطم والملح ونسبّكها على نار متوسطة 20 دقيقة.
  add: [canned-tomato 800 g (مهروسة), salt 1 tsp]
  timer: 20
  skill: [reduce]
  cue: تثخن الصلصة ويظهر الزيت على أطرافها.
- do: في الأثناء نسلق السباغيتي في ماء مغلي مملح 8 دقائق، ونحتفظ ببعض ماء السلق.
  add: [spaghetti 400 g or gluten-free-pasta, water, salt]
  timer: 8
  skill: [boil-pasta]
  cue: تلين وفي قلبها قساوة خفيفة.
- do: نقلّبها في الصلصة مع الريحان وقليل من ماء السلق دقيقتين، ونقدمها بالبارميزان.
  add: [basil 15 g, parmesan 40 g optional]
  timer: 2
  cue: تغلف الصلصة الخيوط.
