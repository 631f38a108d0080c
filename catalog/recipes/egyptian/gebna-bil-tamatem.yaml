title: جبنة بالطماطم
aliases: [جبنة بالقوطة, جبنة قريش بالطماطم, Egyptian Cheese with Tomato]
about: جبن قريش يُهرس بالزيت والطماطم، طبق ثابت في الفطور والسحور.
course: breakfast
serves: 4
minutes: {prep: 10}
picture: dip white
steps:
- do: نهرس الجبن بالشوكة مع زيت الزيتون والطحينة.
  add: [areesh 300 g or white-cheese, olive-oil 3 tbsp, tahini 1 tbsp optional]
  skill: [mash]
- do: نفرم الطماطم والفلفل الرومي ناعمًا ونصفيهما.
  add: [tomato 2, green-bell-pepper 1]
  skill: [chop]
- do: نقلّبهما في الجبن مع الكمون والنعناع، ونملّحه إن احتاج.
  add: [cumin 0.5 tsp, dried-mint 0.5 tsp, salt]
