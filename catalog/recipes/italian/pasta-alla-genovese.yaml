title: باستا جينوفيزي باللحم والبصل
aliases: [راغو البصل, Pasta alla Genovese]
about: طبق من نابولي رغم اسمه، يذوب فيه البصل ساعات حتى يصير صلصة حلوة.
course: main
serves: 6
minutes: {prep: 30, cook: 230}
picture: short-pasta brown
steps:
- do: نحمّر اللحم في زيت الزيتون في قدر ثقيل على نار عالية 8 دقائق.
  add: [beef-shank 800 g (قطع كبيرة بلا عظم), olive-oil 5 tbsp]
  timer: 8
  skill: [brown]
  cue: يتحمر من كل جانب.
- do: نضيف البصل والجزر والكرفس والغار والملح، ونغطي على أهدأ نار 3 ساعات ونحرك بين حين وآخر.
  add: [onion 1.5 kg (شرائح), carrot 1 (مفروم), celery 1 (مفروم), bay-leaf 1, salt 2 tsp]
  timer: 180
  skill: [braise]
  cue: يتفتت اللحم ويذوب البصل.
- do: نكشف القدر ونحرك على نار متوسطة 30 دقيقة، ونفتت اللحم.
  timer: 30
  skill: [caramelise-onions]
  cue: تصير الصلصة بنية كثيفة.
- do: نسلق المعكرونة في ماء مغلي مملح 11 دقيقة، ونقلّبها في الصلصة ونرش البيكورينو.
  add: [rigatoni 500 g or gluten-free-pasta, water, salt, pecorino 60 g optional]
  timer: 11
  skill: [boil-pasta]
  cue: تلين وتبقى متماسكة.
