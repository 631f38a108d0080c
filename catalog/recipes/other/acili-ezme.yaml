title: إزمة تركية حارة
aliases: [ازمة, سلطة عزمة, Acili Ezme]
about: خضار تُفرم بالسكين حتى تكاد تُهرس، وتسبق الكباب في مطاعم تركيا.
course: salad
serves: 4
minutes: {prep: 20}
picture: dip red
steps:
- do: نفرم الطماطم والبصل والفلفل والثوم والبقدونس ناعمًا جدًا، ونصفي ماءها الزائد.
  add: [tomato 4, onion 1, red-bell-pepper 1, green-chili 2, garlic 1, parsley 0.5]
  skill: [chop]
- do: نخلطها بمعجون الفلفل والسماق والنعناع والملح.
  add: [pepper-paste 1 tbsp, sumac 2 tsp, dried-mint 1 tsp, salt 0.75 tsp]
- do: نفرشها في صحن ونصب دبس الرمان وزيت الزيتون.
  add: [pomegranate-molasses 2 tbsp, olive-oil 3 tbsp]
