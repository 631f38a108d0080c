title: تونة بالبصل الحلو الحامض
aliases: [تونة طازجة صقلية, Tonno con Cipollata]
about: من موانئ التونة في غرب صقلية، وتؤكل فاترة.
course: main
serves: 4
minutes: {prep: 10, cook: 28}
picture: fillet purple
steps:
- do: نملّح التونة ونقليها في زيت الزيتون على نار متوسطة عالية دقيقتين لكل وجه ونرفعها.
  add: [fresh-tuna 600 g (شرائح), salt 1 tsp, olive-oil 4 tbsp]
  timer: 2
  skill: [pan-fry]
  cue: يتحمر سطحها.
- do: نطهو البصل في المقلاة مع الماء مغطى على نار هادئة 18 دقيقة.
  add: [red-onion 500 g (شرائح), water 80 ml]
  timer: 18
  skill: [simmer]
  cue: يطرى تمامًا.
- do: نضيف الخل والسكر ونعيد التونة 4 دقائق، ثم ننثر النعناع.
  add: [grape-vinegar 70 ml, sugar 1.5 tbsp, mint 2 tbsp]
  timer: 4
  cue: يلمع البصل وتنضج التونة.
