title: بيض بالسماق والثوم
aliases: [بيض مقلي بالسماق, Eggs with Sumac]
about: بيض بزيت الزيتون والسماق، يُقلى في القرى في مقلاة فخار.
course: breakfast
serves: 2
minutes: {prep: 5, cook: 6}
picture: eggs golden disc
steps:
- do: نسخّن زيت الزيتون ونقلّب فيه الثوم دقيقة.
  add: [olive-oil 3 tbsp, garlic 1 (مهروس)]
  timer: 1
  skill: [saute]
  cue: تفوح رائحته.
- do: نفقس البيض ونقليه على نار متوسطة 4 دقائق.
  add: [egg 4]
  timer: 4
  skill: [pan-fry]
  cue: يتماسك البياض وتتقرمش أطرافه.
- do: نرشّ السماق والنعناع المجفف والملح.
  add: [sumac 2 tsp, dried-mint 0.5 tsp, salt 0.25 tsp]
