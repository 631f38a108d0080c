title: سباغيتي بولونيز
aliases: [مكرونة بولونيز, سباجيتي باللحمة المفرومة, Spaghetti Bolognese]
about: صلصة لحم من بولونيا تُطهى طويلًا، ويلطّف الحليب حموضة الطماطم فيها.
course: main
labels: [classic, kids]
serves: 6
minutes: {prep: 20, cook: 120}
picture: long-pasta brown
steps:
- do: نشوّح البصل والجزر والكرفس في زيت الزيتون على نار متوسطة 8 دقائق.
  add: [onion 1 (مفروم), carrot 1 (مفروم), celery 1 (مفروم), olive-oil 3 tbsp]
  timer: 8
  skill: [chop, saute]
  cue: تلين الخضار.
- do: نضيف اللحم ونفتته على نار عالية 10 دقائق.
  add: [minced-beef 500 g]
  timer: 10
  skill: [brown]
  cue: يتحمر ولا أثر للون الوردي.
- do: نضيف معجون الطماطم والطماطم المصفاة والحليب والمرق والملح والفلفل، ونطهو على نار هادئة جدًا 90 دقيقة والقدر نصف مغطى، ونحرك بين حين وآخر.
  add: [tomato-paste 2 tbsp, passata 500 g, milk 120 ml optional, meat-stock 300 ml or water, salt 1.5 tsp, black-pepper 0.5 tsp]
  timer: 90
  skill: [simmer]
  cue: تصير الصلصة كثيفة داكنة.
- do: نسلق السباغيتي في ماء مغلي مملح 9 دقائق.
  add: [spaghetti 500 g or gluten-free-pasta, water, salt]
  timer: 9
  skill: [boil-pasta]
  cue: تلين وتبقى متماسكة.
- do: نصفيها ونقلّبها في الصلصة، ونرش البارميزان.
  add: [parmesan 60 g optional]
