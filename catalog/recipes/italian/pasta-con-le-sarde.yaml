title: باستا بالسردين الصقلية
aliases: [مكرونة بالسردين والشمر, Pasta con le Sarde]
about: طبق باليرمو الذي يُرَدّ زبيبه وصنوبره وزعفرانه إلى عهد العرب في صقلية.
course: main
serves: 4
minutes: {prep: 20, cook: 40}
picture: long-pasta golden
steps:
- do: نسلق الشمر في ماء وفير مملح 10 دقائق، ثم نرفعه ونفرمه ونحتفظ بمائه.
  add: [fennel 250 g (بأوراقه), water, salt]
  timer: 10
  skill: [boil]
  cue: يلين.
- do: نحمّص البقسماط في مقلاة على نار متوسطة 3 دقائق ونرفعه.
  add: [breadcrumb 40 g optional]
  timer: 3
  skill: [toast]
  cue: يصير ذهبيًا.
- do: نشوّح البصل في زيت الزيتون مع الأنشوجة والزبيب والصنوبر 7 دقائق.
  add: [onion 1 (مفروم), olive-oil 5 tbsp, anchovy 4, raisin 40 g, pine-nut 30 g optional]
  timer: 7
  skill: [saute]
  cue: يلين البصل وتذوب الأنشوجة.
- do: نضيف الشمر والسردين والزعفران ومغرفة من ماء السلق، ونطهو على نار هادئة 8 دقائق.
  add: [sardine 400 g (فيليه بلا شوك), saffron pinch]
  timer: 8
  skill: [simmer]
  cue: يتفتت السردين بالشوكة.
- do: نسلق السباغيتي في ماء الشمر 9 دقائق، ونقلّبها في الصلصة ونرش البقسماط.
  add: [spaghetti 350 g or gluten-free-pasta]
  timer: 9
  skill: [boil-pasta]
  cue: تلين وتبقى متماسكة.
