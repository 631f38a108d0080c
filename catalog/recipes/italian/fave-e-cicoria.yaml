title: مهروس الفول بالهندباء
aliases: [فول بوليا, Fave e Cicoria]
about: طبق فلاحي بوليا، تقابل فيه حلاوة الفول مرارة الهندباء.
course: main
serves: 4
minutes: {prep: 20, cook: 85, wait: 480}
picture: dip cream
steps:
- do: ننقع الفول في ماء وفير 8 ساعات ثم نصفيه.
  add: [split-fava-bean 350 g]
  wait: 480
  skill: [soak]
- do: نغليه مع البطاطس والماء ونزيل الرغوة، ثم نطهوه على نار هادئة 75 دقيقة والقدر نصف مغطى، ونحرك القاع بين حين وآخر ونزيد ماء ساخنًا إن جف قبل أن ينضج.
  add: [potato 1 (شرائح), water 1.1 l]
  timer: 75
  skill: [skim, simmer]
  cue: تُهرس الحبة بسهولة ويجف معظم الماء.
- do: نسلق الهندباء في ماء مغلي 8 دقائق ونصفيها.
  add: [dandelion-greens 700 g]
  timer: 8
  skill: [boil]
  cue: تلين سيقانها.
- do: نهرس الفول مع الملح ونصف زيت الزيتون، ونقدمه بجانب الهندباء ونسقيهما بالباقي.
  add: [salt 1.5 tsp, olive-oil 6 tbsp]
  skill: [mash]
