title: مكرونة بينك صوص
aliases: [باستا بينك صوص, مكرونة بالصلصة الوردية, باستا روزيه, مكرونة بالطماطم والكريمة, Pink Sauce Pasta]
about: صلصة طماطم تلطّفها الكريمة، لمن يحتار بين الحمراء والبيضاء.
course: main
labels: [kids]
serves: 4
minutes: {prep: 10, cook: 28}
picture: short-pasta pink
steps:
- do: نذبّل البصل والثوم في الزيت على نار متوسطة 5 دقائق.
  add: [onion 1 (مفروم ناعمًا), garlic 3 (مهروس), olive-oil 2 tbsp]
  timer: 5
  skill: [saute]
  cue: يشفّ البصل.
- do: نضيف الطماطم المصفاة والبابريكا والريحان المجفف والملح، ونتركها تغلي برفق 10 دقائق.
  add: [passata 400 ml, paprika 1 tsp, dried-basil 1 tsp, salt 0.75 tsp]
  timer: 10
  skill: [reduce]
  cue: يغمق لونها وتخف حموضتها.
- do: في أثناء ذلك نسلق المعكرونة في ماء مملح 10 دقائق، ونصفيها ونبقي قليلًا من مائها.
  add: [penne 400 g or gluten-free-pasta, water, salt]
  timer: 10
  skill: [boil-pasta]
  cue: تنضج وتبقى متماسكة.
- do: نخفض النار ونمزج الكريمة بالصلصة، ثم نقلّب فيها المعكرونة مع قليل من مائها دقيقتين، وننثر البارميزان.
  add: [cooking-cream 200 ml or oat-cream or soy-cream, parmesan 40 g optional (مبشور)]
  timer: 2
  cue: تصير الصلصة وردية وتعلق بالحبات.
