// Morocco's towns, from GeoNames (https://www.geonames.org), under CC BY 4.0
// (https://creativecommons.org/licenses/by/4.0/). Added to it, and model-compiled: the first two digits of the postal
// codes around a town, and the main towns' French and Arabic names and their order, which is roughly by size.

/** Name | region | latitude | longitude | postal prefix | Arabic name | other spellings. The main towns come first. */
export const TOWN_TABLE = `
Casablanca|Casablanca-Settat|33.5883|-7.6114|20|الدار البيضاء|Casa,Dar el Beida,كازا,كازابلانكا
Rabat|Rabat-Salé-Kénitra|34.0132|-6.8326|10|الرباط
Fès|Fes-Meknes|34.0331|-5.0003|30|فاس|Fez
Tanger|Tanger-Tetouan-Al Hoceima|35.7673|-5.7998|90|طنجة|Tangier,Tanja,Tangiers
Marrakech|Marrakesh-Safi|31.6342|-7.9999|40|مراكش|Marrakesh
Agadir|Souss-Massa|30.4202|-9.5982|80|أكادير|أغادير
Meknès|Fes-Meknes|33.8935|-5.5473|50|مكناس
Oujda|Oriental|34.6814|-1.9086|60|وجدة
Laâyoune||27.1418|-13.1880|70|العيون
Dakhla||23.6848|-15.9580|73|الداخلة
Salé|Rabat-Salé-Kénitra|34.0531|-6.7985|11|سلا|Sla
Kénitra|Rabat-Salé-Kénitra|34.2610|-6.5802|14|القنيطرة
Tétouan|Tanger-Tetouan-Al Hoceima|35.5784|-5.3684|93|تطوان
Témara|Rabat-Salé-Kénitra|33.9287|-6.9066|12|تمارة
Safi|Marrakesh-Safi|32.2994|-9.2372|46|آسفي|Asfi
Mohammedia|Casablanca-Settat|33.6861|-7.3830|28|المحمدية
El Jadida|Casablanca-Settat|33.2568|-8.5088|24|الجديدة
Béni Mellal|Beni Mellal-Khenifra|32.3372|-6.3498|23|بني ملال
Khouribga|Beni Mellal-Khenifra|32.8811|-6.9063|25|خريبكة
Nador|Oriental|35.1681|-2.9335|62|الناظور
Taza|Fes-Meknes|34.2100|-4.0100|35|تازة
Settat|Casablanca-Settat|33.0010|-7.6166|26|سطات
Ouarzazate|Drâa-Tafilalet|30.9189|-6.8934|45|ورزازات
Errachidia|Drâa-Tafilalet|31.9314|-4.4266|52|الرشيدية
Guelmim|Guelmim-Oued Noun|28.9870|-10.0574|81|كلميم
Essaouira|Marrakesh-Safi|31.5125|-9.7700|44|الصويرة
Al Hoceïma|Tanger-Tetouan-Al Hoceima|35.2516|-3.9372|32|الحسيمة
Larache|Tanger-Tetouan-Al Hoceima|35.1932|-6.1557|92|العرائش
Khémisset|Rabat-Salé-Kénitra|33.8240|-6.0663|15|الخميسات
Berrechid|Casablanca-Settat|33.2655|-7.5875||برشيد
Berkane|Oriental|34.9200|-2.3200|63|بركان
Khénifra|Beni Mellal-Khenifra|32.9349|-5.6617|54|خنيفرة
Inezgane|Souss-Massa|30.3554|-9.5364|86|إنزكان
Aït Melloul|Souss-Massa|30.3416|-9.5036||آيت ملول
Ksar El Kébir|Tanger-Tetouan-Al Hoceima|35.0004|-5.9038||القصر الكبير
Taourirt|Oriental|34.4073|-2.8973|65|تاوريرت
Bouskoura|Casablanca-Settat|33.4498|-7.6524|27|بوسكورة
Fquih Ben Salah|Beni Mellal-Khenifra|32.5021|-6.6877||الفقيه بن صالح|Al Fqih Ben Çalah
El Kelaâ des Sraghna|Marrakesh-Safi|32.0512|-7.4108|43|قلعة السراغنة|El Kelaa des Srarhna
Sidi Slimane|Rabat-Salé-Kénitra|34.2648|-5.9260||سيدي سليمان
Guercif|Fes-Meknes|34.2257|-3.3536||جرسيف
Oued Zem|Beni Mellal-Khenifra|32.8627|-6.5736||وادي زم
Ben Guerir|Marrakesh-Safi|32.2409|-7.9540||ابن جرير|بن جرير
Oulad Teïma|Souss-Massa|30.3947|-9.2090||أولاد تايمة|Houara
Tiflet|Rabat-Salé-Kénitra|33.8947|-6.3065||تيفلت
Taroudant|Souss-Massa|30.4703|-8.8770|83|تارودانت
Sefrou|Fes-Meknes|33.8319|-4.8280|31|صفرو
Fnideq|Tanger-Tetouan-Al Hoceima|35.8491|-5.3575||الفنيدق|Fnidek
Sidi Kacem|Rabat-Salé-Kénitra|34.2215|-5.7077|16|سيدي قاسم
Tiznit|Souss-Massa|29.6974|-9.7316|85|تيزنيت|تزنيت
Tan-Tan|Guelmim-Oued Noun|28.4380|-11.1032|82|طانطان
Souk El Arbaa|Rabat-Salé-Kénitra|34.6847|-6.0034||سوق الأربعاء
Youssoufia|Marrakesh-Safi|32.2463|-8.5294||اليوسفية
Martil|Tanger-Tetouan-Al Hoceima|35.6166|-5.2752||مرتيل
Aïn Harrouda|Casablanca-Settat|33.6374|-7.4497||عين حرودة
Skhirat|Rabat-Salé-Kénitra|33.8527|-7.0317||الصخيرات|Skhirate
Ouezzane|Tanger-Tetouan-Al Hoceima|34.7958|-5.5785||وزان|Ouazzane
Benslimane|Casablanca-Settat|33.6160|-7.1215|13|بنسليمان
Smara|Laayoune-Sakia El Hamra|26.7384|-11.6719|72|السمارة|Es-Semara
M’diq|Tanger-Tetouan-Al Hoceima|35.6831|-5.3287||المضيق
Sidi Bennour|Casablanca-Settat|32.6524|-8.4277||سيدي بنور
Midelt|Beni Mellal-Khenifra|32.6852|-4.7451||ميدلت
Azrou|Fes-Meknes|33.4344|-5.2213||أزرو
Jerada|Oriental|34.3100|-2.1600|64|جرادة
Chefchaouen|Tanger-Tetouan-Al Hoceima|35.1688|-5.2636|91|شفشاون|Chaouen
Boujdour||26.1307|-14.4851|71|بوجدور
Tinghir|Drâa-Tafilalet|31.5147|-5.5328||تنغير
Zagora|Drâa-Tafilalet|30.3324|-5.8384|47|زاكورة
Azemmour|Casablanca-Settat|33.2895|-8.3425||أزمور
Kasba Tadla|Beni Mellal-Khenifra|32.5977|-6.2684||قصبة تادلة
Azilal|Beni Mellal-Khenifra|31.9616|-6.5711|22|أزيلال
Taounate|Fes-Meknes|34.5366|-4.6401|34|تاونات
Bouznika|Casablanca-Settat|33.7894|-7.1597||بوزنيقة
El Hajeb|Fes-Meknes|33.6879|-5.3710|51|الحاجب
Biougra|Souss-Massa|30.2094|-9.3792|87|بيوكرى|Tine Biougra
Tit Mellil|Casablanca-Settat|33.5581|-7.4865||تيط مليل
Médiouna|Casablanca-Settat|33.4516|-7.5199|29|مديونة
Dar Bouazza|Casablanca-Settat|33.5153|-7.8168||دار بوعزة
Had Soualem|Casablanca-Settat|33.4197|-7.8524||حد السوالم
Deroua|Casablanca-Settat|33.3749|-7.5356||الدروة|Ad Darwa
Nouaceur|Casablanca-Settat|33.3798|-7.6193||النواصر|Zawyat an Nwaçer
Lahraouyine|Casablanca-Settat|33.5414|-7.5285||الهراويين
Dchira El Jihadia|Souss-Massa|30.3734|-9.5476||الدشيرة الجهادية
Tamesna|Rabat-Salé-Kénitra|33.8181|-6.9166||تامسنا
Harhoura|Rabat-Salé-Kénitra|33.9448|-6.9311||الهرهورة|El Harhoura
Aïn El Aouda|Rabat-Salé-Kénitra|33.8033|-6.7946||عين العودة
Assilah|Tanger-Tetouan-Al Hoceima|35.4652|-6.0342||أصيلة|Asilah
Erfoud|Drâa-Tafilalet|31.4353|-4.2326||أرفود|Arfoud
Rissani|Drâa-Tafilalet|31.2832|-4.2656||الريصاني|Reçani
Boujad|Beni Mellal-Khenifra|32.7713|-6.3923||أبي الجعد|Bejaâd
Demnate|Beni Mellal-Khenifra|31.7344|-7.0050||دمنات
Chichaoua|Marrakesh-Safi|31.5435|-8.7628|41|شيشاوة
Bouarfa|Oriental|32.5338|-1.9621||بوعرفة
Missour|Fes-Meknes|33.0489|-3.9895||ميسور
Sidi Ifni|Souss-Massa|29.3798|-10.1730||سيدي إفني
Tata|Souss-Massa|29.7441|-7.9730|84|طاطا
Ifrane|Fes-Meknes|33.5267|-5.1102|53|إفران
Driouch|Oriental|34.9770|-3.3790||الدريوش
Tahannaout|Marrakesh-Safi|31.3524|-7.9501|42|تحناوت|Tahannout
Figuig|Oriental|32.1089|-1.2286|61|فجيج|فكيك
Saïdia|Oriental|35.0819|-2.2290||السعيدية
Tarfaya|Laayoune-Sakia El Hamra|27.9392|-12.9260||طرفاية
Assa|Guelmim-Oued Noun|28.6099|-9.4299||آسا
Boulemane|Fes-Meknes|33.3638|-4.7290|33|بولمان
Moulay Yacoub|Fes-Meknes|34.0879|-5.1817|36|مولاي يعقوب
Aousserd|Dakhla-Oued Ed-Dahab|22.5540|-14.3300||أوسرد
Abadou|Marrakesh-Safi|31.5792|-7.3131
Aç-çahrij|Marrakesh-Safi|31.8049|-7.1464
Adar|Souss-Massa|30.1411|-8.3722
Adassil|Marrakesh-Safi|31.1078|-8.4908
Afourer|Beni Mellal-Khenifra|32.2072|-6.5382
Agadir Melloul|Souss-Massa|30.2249|-7.7960
Agdz|Drâa-Tafilalet|30.6936|-6.4463
Aghbala|Beni Mellal-Khenifra|32.4808|-5.6429
Aghbalou N Sardane|Drâa-Tafilalet|32.6795|-5.2985
Aghmat|Marrakesh-Safi|31.4225|-7.8011
Agouraï|Fes-Meknes|33.6300|-5.5800
Aguelmous|Beni Mellal-Khenifra|33.1614|-5.8463
Ahfir|Oriental|34.9537|-2.1003
Ain Aicha|Fes-Meknes|34.4610|-4.6903
Aïn Attig|Rabat-Salé-Kénitra|33.8876|-6.9681
Aïn Beni Mathar|Oriental|34.0097|-2.0324
Aïn Cheggag|Fes-Meknes|33.8929|-5.0370
Ain Dourij|Tanger-Tetouan-Al Hoceima|34.6143|-5.2873
Ain Erreggada|Oriental|34.9335|-2.2300
Aïn Jemaa|Fes-Meknes|34.0259|-5.7935
Ain Karma|Fes-Meknes|34.0066|-5.6157
Aïn Leuh|Fes-Meknes|33.2898|-5.3386
Aïn Taoujdat|Fes-Meknes|33.9357|-5.2133
Ait Khallouf|Marrakesh-Safi|31.2618|-9.2726
Aït Lous|Marrakesh-Safi|31.1077|-9.3442
Aït Ouaoumana|Beni Mellal-Khenifra|32.7103|-5.8063
Ait Ourir|Marrakesh-Safi|31.5652|-7.6616
Ait Yazza|Souss-Massa|30.5019|-8.7992
Ajdir|Tanger-Tetouan-Al Hoceima|35.1954|-3.9117
Ajdir|Fes-Meknes|34.7435|-3.9758
Akhfennir|Laayoune-Sakia El Hamra|28.0946|-12.0516
Akka|Souss-Massa|29.3891|-8.2549
Aklim|Oriental|34.9200|-2.4300
Aknoul|Fes-Meknes|34.6537|-3.8675
Al Aaroui|Oriental|35.0109|-3.0094
Al Brouj|Casablanca-Settat|32.5047|-7.1924
Al M’aziz|Rabat-Salé-Kénitra|33.6707|-6.3161
Al Machouar - Stinia|Fes-Meknes|33.8854|-5.5557
Al Qbab|Beni Mellal-Khenifra|32.7412|-5.5199
Almis du Guigou|Fes-Meknes|33.3874|-4.8293
Almis Marmoucha|Fes-Meknes|33.3200|-4.1800
Alnif|Drâa-Tafilalet|31.1141|-5.1715
Amalou|Souss-Massa|30.1915|-8.7487
Amersid|Beni Mellal-Khenifra|32.7498|-4.4706
Amerzgane|Drâa-Tafilalet|31.0437|-7.2104
Amgala||26.2873|-11.1355
Amizmiz|Marrakesh-Safi|31.2167|-8.2318
Amouguer|Drâa-Tafilalet|32.2749|-4.9353
Anergui|Beni Mellal-Khenifra|32.0691|-5.9396
Aoufous|Drâa-Tafilalet|31.6800|-4.1700
Aoulouz|Souss-Massa|30.6731|-8.1809
Aourir|Souss-Massa|30.4924|-9.6355
Ar Rommani|Rabat-Salé-Kénitra|33.5284|-6.6035
Arazane|Souss-Massa|30.5035|-8.6064
Arbaa Laaounate|Casablanca-Settat|32.7434|-8.1950
Arbaoua|Rabat-Salé-Kénitra|34.9024|-5.9487
Argana|Souss-Massa|30.7825|-9.1197
Asni|Marrakesh-Safi|31.2465|-7.9789
Assads|Souss-Massa|30.2300|-8.8600
Assoul|Drâa-Tafilalet|31.9529|-5.2081
Azgour|Marrakesh-Safi|31.1375|-8.3149
Azla|Tanger-Tetouan-Al Hoceima|35.5530|-5.2447
Bab Taza|Tanger-Tetouan-Al Hoceima|35.0617|-5.1983
Bellaa|Souss-Massa|30.0514|-9.5616
Ben Ahmed|Casablanca-Settat|33.0663|-7.2416
Ben Jerrar|Souss-Massa|30.2622|-9.5038
Ben Qarrich|Tanger-Tetouan-Al Hoceima|35.5109|-5.4205
Ben Taieb|Oriental|35.0443|-3.4542
Beni Enzar|Oriental|35.2600|-2.9300
Beni Yakhlef|Casablanca-Settat|33.6841|-7.3392
Bhalil|Fes-Meknes|33.8519|-4.8723
Bigoudine|Souss-Massa|30.7238|-9.2110
Bir Anzarane||23.8900|-14.5360
Bir Ganduz||21.6034|-16.4502
Bir Ghandouz||22.0532|-16.7484
Bir Jdid|Casablanca-Settat|33.3736|-7.9946
Bni Bouayach|Tanger-Tetouan-Al Hoceima|35.1051|-3.8403
Bni Drar|Oriental|34.8601|-1.9898
Bni Hadifa|Tanger-Tetouan-Al Hoceima|35.0225|-4.1401
Bni Tajjit|Oriental|32.2893|-3.4662
Bou Fekrane|Fes-Meknes|33.7610|-5.4875
Bou Izakarn|Guelmim-Oued Noun|29.1771|-9.7118
Bou’nane|Oriental|32.0374|-3.0498
Bouabout|Marrakesh-Safi|31.2655|-9.1786
Bouarouss|Fes-Meknes|34.3600|-4.8100
Boubker|Oriental|34.4737|-1.7295
Boudenib|Drâa-Tafilalet|31.9523|-3.6060
Bouderbala|Fes-Meknes|33.8167|-5.2758
Boudinar|Oriental|35.1560|-3.6236
Bouizazarene Ihaddadene|Oriental|35.1578|-2.9738
Boujniba|Beni Mellal-Khenifra|32.9005|-6.7746
Boukhalef|Tanger-Tetouan-Al Hoceima|35.7328|-5.8995
Bouknadel|Rabat-Salé-Kénitra|34.1185|-6.7389
Boulaouane|Casablanca-Settat|32.8599|-8.0556
Boumalne Dades|Drâa-Tafilalet|31.3799|-5.9882
Boumia|Beni Mellal-Khenifra|32.7236|-5.1025
Boureït|Tanger-Tetouan-Al Hoceima|34.9983|-4.8930
Brikcha|Tanger-Tetouan-Al Hoceima|34.9673|-5.5729
Bu Craa||26.3539|-12.7839
Bzou|Beni Mellal-Khenifra|32.0917|-7.0479
Cap Negro II|Tanger-Tetouan-Al Hoceima|35.6597|-5.2852
Dakhla|Souss-Massa|30.4114|-9.5534
Daoura||27.4617|-12.9941
Dar Chaoui|Tanger-Tetouan-Al Hoceima|35.5377|-5.7174
Dar Kebdani|Oriental|35.1224|-3.3315
Dar Ould Zidouh|Beni Mellal-Khenifra|32.3125|-6.9049
Dchira||27.0261|-13.0519
Debdou|Oriental|33.9823|-3.0426
Derdara|Tanger-Tetouan-Al Hoceima|35.1104|-5.2901
Dhar Souk|Fes-Meknes|34.6520|-4.2792
Douar el Caïd el Gueddari|Rabat-Salé-Kénitra|34.4212|-6.0910
Douar Sidi Bouafif|Tanger-Tetouan-Al Hoceima|35.1724|-3.8673
Douar Toulal|Fes-Meknes|33.8848|-5.5966
Echemmaia Est|Marrakesh-Safi|32.0810|-8.6246
El Aargub||23.6088|-15.8673
El Aïoun|Oriental|34.5832|-2.5061
El Akarta|Marrakesh-Safi|32.6737|-9.0950
El Gara|Casablanca-Settat|33.2773|-7.2324
El Guerdane|Souss-Massa|30.3776|-9.0200
El Ksiba|Beni Mellal-Khenifra|32.5729|-6.0195
El Mansouria|Casablanca-Settat|33.7464|-7.3019
El Marsa||27.0961|-13.4158
El Menzel|Fes-Meknes|33.8376|-4.5447
El Ouatia|Guelmim-Oued Noun|28.4962|-11.3327
Essekhinat|Fes-Meknes|34.0339|-4.8615
Ezzhiliga|Rabat-Salé-Kénitra|33.3000|-6.5300
Fam El Hisn|Souss-Massa|29.0189|-8.8911
Fès al Bali|Fes-Meknes|34.0701|-4.9547
Fezna|Drâa-Tafilalet|31.5292|-4.4556
Fifi|Tanger-Tetouan-Al Hoceima|34.9487|-5.2480
Foum el Oued||27.1736|-13.3989
Foum Jam’a|Beni Mellal-Khenifra|31.9617|-6.9835
Foum Zguid|Souss-Massa|30.0879|-6.8712
Galaz|Fes-Meknes|34.5442|-4.8036
Ghafsaï|Fes-Meknes|34.6280|-4.9127
Ghouazi|Fes-Meknes|34.4774|-5.3023
Goulmima|Drâa-Tafilalet|31.6923|-4.9526
Gourrama|Drâa-Tafilalet|32.3402|-4.0735
Gueltat Zemmour|Laayoune-Sakia El Hamra|25.1428|-12.3717
Guenfouda|Oriental|34.4836|-2.0456
Gueznaia|Tanger-Tetouan-Al Hoceima|35.7021|-5.8904
Guisser|Casablanca-Settat|32.7664|-7.4982
Had Abdallah Rhiat|Marrakesh-Safi|31.5191|-7.8369
Had Beni Chiker|Oriental|35.2765|-3.0145
Had Bouhssoussen|Beni Mellal-Khenifra|33.1486|-6.0797
Had Hrara|Marrakesh-Safi|32.4407|-9.1334
Had Kourt|Rabat-Salé-Kénitra|34.6159|-5.7404
Had Oulad Zbair|Fes-Meknes|34.2894|-4.3195
Haj Kaddour|Fes-Meknes|33.8251|-5.4250
Haouza||27.1005|-11.0098
Hassi Berkane|Oriental|34.8390|-2.8670
Hattane|Beni Mellal-Khenifra|32.8409|-6.8003
Idmine|Souss-Massa|30.6106|-9.3500
Ifrane|Beni Mellal-Khenifra|31.7022|-6.3494
Ighram|Souss-Massa|30.0893|-8.4602
Ighram Laalam|Beni Mellal-Khenifra|32.5238|-6.1498
Iguidi|Souss-Massa|30.8383|-7.9029
Imi-n-Tanout|Marrakesh-Safi|31.1721|-8.8473
Imider|Drâa-Tafilalet|31.3732|-5.7938
Imilchil|Drâa-Tafilalet|32.1531|-5.6245
Imlili|Dakhla-Oued Ed-Dahab|23.2344|-16.0804
Imouzzer des Marmoucha|Fes-Meknes|33.4702|-4.2957
Imouzzer Kandar|Fes-Meknes|33.7287|-5.0109
Imzouren|Tanger-Tetouan-Al Hoceima|35.1464|-3.8506
Issaguen|Tanger-Tetouan-Al Hoceima|34.9188|-4.5689
Isseksi|Beni Mellal-Khenifra|32.2298|-6.2766
Itzer|Beni Mellal-Khenifra|32.8783|-5.0515
Jamaat Shaim|Marrakesh-Safi|32.3469|-8.8425
Jebel Tiskaouine|Drâa-Tafilalet|31.0272|-5.1164
Jebha|Tanger-Tetouan-Al Hoceima|35.2055|-4.6652
Jem’at Oulad ’Abbou|Casablanca-Settat|33.1148|-7.9336
Jorf|Drâa-Tafilalet|31.4944|-4.4060
Jraifia||24.9122|-14.8212
Kahf Nssar|Beni Mellal-Khenifra|32.9136|-5.9587
Kantina|Fes-Meknes|33.7318|-5.5794
Karia|Tanger-Tetouan-Al Hoceima|35.4665|-5.7972
Karia Ba Mohamed|Fes-Meknes|34.3709|-5.2138
Kariat Arkmane|Oriental|35.1071|-2.7469
Kassita|Oriental|34.8903|-3.7266
Kelaat Mgouna|Drâa-Tafilalet|31.2457|-6.1326
Kerrouchen|Beni Mellal-Khenifra|32.7964|-5.3188
Khemis Sahel|Tanger-Tetouan-Al Hoceima|35.2534|-6.0796
Khenichet-sur Ouerrha|Rabat-Salé-Kénitra|34.4404|-5.6788
Korouna|Oriental|35.1163|-3.6421
La Güera||20.8323|-17.0899
Laâttaouia|Marrakesh-Safi|31.8353|-7.3143
Lake Lalla Takerkoust|Marrakesh-Safi|31.3618|-8.1336
Lakhsas|Guelmim-Oued Noun|29.3661|-9.7508
Lalla Mimouna|Rabat-Salé-Kénitra|34.8461|-6.0664
Laouamra|Tanger-Tetouan-Al Hoceima|35.0694|-6.0884
Lemhaya|Fes-Meknes|33.9772|-5.2510
Lemsid||26.5391|-13.8388
Loudaya|Marrakesh-Safi|31.6335|-8.2489
Lqoliaa|Souss-Massa|30.2976|-9.4660
M'Nabha|Marrakesh-Safi|31.8666|-8.1820
Madagh|Oriental|35.0103|-2.3370
Matmata|Fes-Meknes|34.0991|-4.5522
Méchouar de Casablanca|Casablanca-Settat|33.5792|-7.6062
Méchouar-Kasba|Marrakesh-Safi|31.6008|-7.9865
Mechraa Bel Ksiri|Rabat-Salé-Kénitra|34.5737|-5.9558
Meharrize||26.1476|-11.0693
Mehdya|Rabat-Salé-Kénitra|34.2560|-6.6734
Mellila|Casablanca-Settat|33.3800|-7.1400
Melqa el Ouidane|Oriental|34.5596|-3.0232
Mers El Kheir|Rabat-Salé-Kénitra|33.8626|-6.9296
Messeïed|Guelmim-Oued Noun|28.0151|-10.8140
Mhamid|Drâa-Tafilalet|29.8200|-5.7200
Midar|Oriental|34.9402|-3.5331
Mirleft|Guelmim-Oued Noun|29.5783|-10.0325
Mokrisset|Tanger-Tetouan-Al Hoceima|34.9300|-5.3529
Mosquée|Oriental|34.8062|-2.4130
Moulay Abdallah|Casablanca-Settat|33.1966|-8.5881
Moulay Ali Cherif|Drâa-Tafilalet|31.2824|-4.2654
Moulay Bou ’azza|Beni Mellal-Khenifra|33.2258|-6.1981
Moulay Bouchta|Fes-Meknes|34.4892|-5.1302
Moulay Bousselham|Rabat-Salé-Kénitra|34.8816|-6.2946
Moulay Brahim|Marrakesh-Safi|31.2878|-7.9683
Moulay Driss Zerhoun|Fes-Meknes|34.0555|-5.5213
Mrirt|Beni Mellal-Khenifra|33.1643|-5.5672
My Drarga|Souss-Massa|30.3773|-9.4734
N'zalat|Fes-Meknes|34.1230|-5.4307
Naima|Oriental|34.6028|-2.2176
New Fes|Fes-Meknes|34.0547|-5.0072
Oadar Temsia|Souss-Massa|30.3653|-9.4104
Oualidia|Casablanca-Settat|32.7337|-9.0306
Ouaouizeght|Beni Mellal-Khenifra|32.1587|-6.3541
Ouaoula|Beni Mellal-Khenifra|31.8700|-6.7500
Oued Amlil|Fes-Meknes|34.2000|-4.2800
Oued el Himer|Oriental|34.4490|-1.9006
Oued Laou|Tanger-Tetouan-Al Hoceima|35.4484|-5.0963
Ouijjane|Souss-Massa|29.6278|-9.5396
Ouislane|Fes-Meknes|33.9141|-5.4897
Oukaïmedene|Marrakesh-Safi|31.2060|-7.8609
Oulad Amrane|Casablanca-Settat|32.3931|-8.5199
Oulad Ayad|Beni Mellal-Khenifra|32.2000|-6.8000
Oulad Barhil|Souss-Massa|30.6404|-8.4688
Oulad Daoud|Fes-Meknes|34.4044|-4.6934
Oulad El Rhadabne|Casablanca-Settat|33.1752|-8.6059
Oulad Embarek|Beni Mellal-Khenifra|32.2716|-6.4497
Oulad Frej|Casablanca-Settat|32.9596|-8.2274
Oulad M'Rah|Casablanca-Settat|32.9128|-7.2644
Oulad Saïd|Casablanca-Settat|32.9679|-7.8128
Oulad Tayeb|Fes-Meknes|33.9463|-4.9951
Oulad Yaïch|Beni Mellal-Khenifra|32.4350|-6.3245
Oulmes|Rabat-Salé-Kénitra|33.4258|-6.0014
Oum Dreyga||24.1009|-13.2965
Ounagha|Marrakesh-Safi|31.5320|-9.5494
Ourtzagh|Fes-Meknes|34.5348|-4.9688
Outat Oulad Al Haj|Fes-Meknes|33.3450|-3.7039
Ras El Aïn|Casablanca-Settat|32.9825|-7.3975
Ras el Ma|Fes-Meknes|33.9740|-5.0961
Ras Kebdana|Oriental|35.1407|-2.4245
Ratba|Fes-Meknes|34.7777|-4.9399
Reggada|Souss-Massa|29.5802|-9.7009
Riah|Casablanca-Settat|33.1512|-7.3750
Ribat Al Khayr|Fes-Meknes|33.8152|-4.4072
Rich|Drâa-Tafilalet|32.2564|-4.5015
Rislane|Oriental|34.7699|-2.4603
Rouadi|Tanger-Tetouan-Al Hoceima|35.1412|-4.1363
Sabaa Aiyoun|Fes-Meknes|33.9033|-5.3687
Saddina|Tanger-Tetouan-Al Hoceima|35.6141|-5.4519
Salé Al Jadida|Rabat-Salé-Kénitra|33.9972|-6.7405
Sebt Bni Garfett|Tanger-Tetouan-Al Hoceima|35.2580|-5.8333
Sebt El Maarif|Casablanca-Settat|32.5015|-8.5745
Sebt Gzoula|Marrakesh-Safi|32.1078|-9.0837
Sebt Jahjouh|Fes-Meknes|33.7158|-5.6687
Selouane|Oriental|35.0731|-2.9423
Senada|Tanger-Tetouan-Al Hoceima|35.0745|-4.2158
Setti Fatma|Marrakesh-Safi|31.2251|-7.6775
Sidi ’Addi|Fes-Meknes|33.3957|-5.3334
Sidi Abdallah|Marrakesh-Safi|32.5354|-7.8324
Sidi Abdallah Ghiat|Marrakesh-Safi|31.5230|-7.8330
Sidi Ahmed|Marrakesh-Safi|32.2081|-8.4914
Sidi Ali Ben Hamdouche|Casablanca-Settat|33.2867|-8.3266
Sidi Allal El Bahraoui|Rabat-Salé-Kénitra|34.0077|-6.5308
Sidi Allal Tazi|Rabat-Salé-Kénitra|34.5226|-6.3220
Sidi Amar|Beni Mellal-Khenifra|32.9499|-5.8323
Sidi Bibi|Souss-Massa|30.2378|-9.5288
Sidi Bou Lanouar|Beni Mellal-Khenifra|32.8600|-6.8800
Sidi Bou Othmane|Marrakesh-Safi|31.9023|-7.9417
Sidi Bousber|Rabat-Salé-Kénitra|34.5628|-5.3621
Sidi Bouzid|Casablanca-Settat|33.2315|-8.5506
Sidi Harazem|Fes-Meknes|34.0273|-4.8834
Sidi Jaber|Beni Mellal-Khenifra|32.3895|-6.4210
Sidi Lamine|Beni Mellal-Khenifra|32.9078|-6.0507
Sidi Lmokhtar|Marrakesh-Safi|31.5774|-9.0158
Sidi Moussa|Marrakesh-Safi|32.2721|-7.2009
Sidi Rahal|Casablanca-Settat|33.4774|-7.9364
Sidi Rahhal|Marrakesh-Safi|31.6503|-7.4729
Sidi Redouane|Rabat-Salé-Kénitra|34.6869|-5.4454
Sidi Slimane Echcharaa|Oriental|34.9082|-2.3506
Sidi Smai’il|Casablanca-Settat|32.8246|-8.5112
Sidi Taibi|Rabat-Salé-Kénitra|34.1870|-6.6818
Sidi Yahia El Gharb|Rabat-Salé-Kénitra|34.3049|-6.3040
Sidi Yahya Ou Saad|Beni Mellal-Khenifra|32.6801|-5.5774
Sidi Yahya Zaer|Rabat-Salé-Kénitra|33.8298|-6.9126
Sidi Zouine|Marrakesh-Safi|31.6691|-8.3454
Skhour Rehamna|Marrakesh-Safi|32.4824|-7.9153
Skoura|Fes-Meknes|33.5194|-4.5435
Skoura|Drâa-Tafilalet|31.0626|-6.5525
Smimou|Marrakesh-Safi|31.2101|-9.7086
Souk El Arba Des Aït Baha|Souss-Massa|30.0696|-9.1547
Souk et Tnine Jorf el Mellah|Rabat-Salé-Kénitra|34.4916|-5.5085
Souq al Had|Fes-Meknes|33.2923|-5.4908
Souq Al Had Bradya|Beni Mellal-Khenifra|32.4493|-6.5366
Souq at Tlata des Loulad|Casablanca-Settat|32.9947|-7.1198
Souq Khmis Aït Yadine|Rabat-Salé-Kénitra|33.9716|-6.0169
Souq Larb’a al Gharb|Rabat-Salé-Kénitra|34.6866|-6.0027
Souq Sebt Oulad Nemma|Beni Mellal-Khenifra|32.2973|-6.7030
Tabant|Beni Mellal-Khenifra|31.6526|-6.4105
Tabia|Beni Mellal-Khenifra|32.0301|-6.7999
Tabia|Souss-Massa|30.0346|-8.8769
Tabouda|Fes-Meknes|34.7192|-5.1403
Tabount|Drâa-Tafilalet|30.9032|-6.9158
Tadrart|Souss-Massa|30.7748|-9.4595
Tafersit|Oriental|35.0086|-3.5409
Tafetachte|Marrakesh-Safi|31.5834|-9.2561
Tafraout|Souss-Massa|29.7245|-8.9747
Taghazout|Souss-Massa|30.5440|-9.7070
Tah||27.6731|-12.9576
Tahla|Fes-Meknes|34.0496|-4.4216
Taïneste|Fes-Meknes|34.5541|-4.1358
Talat-n-Ya’qoub|Marrakesh-Safi|30.9889|-8.1893
Taliouine|Souss-Massa|30.5292|-7.9126
Talmest|Marrakesh-Safi|31.8122|-9.3379
Talsint|Oriental|32.5360|-3.4414
Talzemt|Fes-Meknes|33.5900|-4.1900
Tamallalt|Marrakesh-Safi|31.8190|-7.5145
Tamanar|Marrakesh-Safi|31.0009|-9.6780
Tamansourt|Marrakesh-Safi|31.7550|-8.1100
Tamassint|Tanger-Tetouan-Al Hoceima|35.0720|-3.9612
Tameslouht|Marrakesh-Safi|31.4947|-8.0977
Tamorot|Tanger-Tetouan-Al Hoceima|34.9363|-4.7794
Tamri|Souss-Massa|30.6960|-9.8297
Tanalt|Souss-Massa|29.7755|-9.1680
Taouima|Oriental|35.1299|-2.9279
Taouloukoult|Marrakesh-Safi|31.2222|-9.0794
Taounza|Beni Mellal-Khenifra|32.0937|-6.6061
Targuist|Tanger-Tetouan-Al Hoceima|34.9377|-4.3186
Tarhjicht|Guelmim-Oued Noun|29.0583|-9.4288
Tarsouat|Souss-Massa|29.5815|-9.0266
Tassila|Souss-Massa|29.9713|-9.6419
Tazarine|Fes-Meknes|33.8831|-4.1862
Tazemmourt|Souss-Massa|30.4085|-8.8290
Taznakht|Drâa-Tafilalet|30.5784|-7.2034
Tazouta|Fes-Meknes|33.6699|-4.6339
Telouet|Drâa-Tafilalet|31.2892|-7.2379
Tendrara|Oriental|33.0496|-2.0002
Teroual|Rabat-Salé-Kénitra|34.6745|-5.2733
Tichla||21.5837|-14.9722
Tiddas|Rabat-Salé-Kénitra|33.5695|-6.2659
Tidili Mesfioua|Marrakesh-Safi|31.4659|-7.6120
Tifariti||26.1579|-10.5589
Tifni|Beni Mellal-Khenifra|31.6278|-6.9409
Tighza|Beni Mellal-Khenifra|33.1874|-5.6244
Tilmi|Drâa-Tafilalet|31.8179|-5.7681
Timahdit|Fes-Meknes|33.2365|-5.0595
Timezgadiouine|Marrakesh-Safi|30.8837|-9.0455
Timezgana|Fes-Meknes|34.5800|-4.7300
Timoulilt|Beni Mellal-Khenifra|32.2037|-6.4666
Tinajdad|Drâa-Tafilalet|31.5076|-5.0329
Tiouli|Oriental|34.3668|-1.8371
Tiout|Souss-Massa|30.3887|-8.6957
Tirhanimîne|Tanger-Tetouan-Al Hoceima|35.2362|-3.9545
Tirhassaline|Beni Mellal-Khenifra|32.7822|-5.6528
Tissa|Fes-Meknes|34.2879|-4.6637
Tizgane|Tanger-Tetouan-Al Hoceima|35.4121|-5.0684
Tizguine|Marrakesh-Safi|31.2284|-8.3161
Tizi Ouzli|Fes-Meknes|34.7621|-3.7958
Tiztoutine|Oriental|34.9716|-3.1527
Tlet El Hanchane|Marrakesh-Safi|31.5221|-9.4359
Tlet Ighoud|Marrakesh-Safi|31.8601|-8.8821
Tlet Sidi Bouguedra|Marrakesh-Safi|32.2551|-8.9807
Tmourghout|Fes-Meknes|33.9065|-4.0270
Tnine Sidi Lyamani|Tanger-Tetouan-Al Hoceima|35.3693|-5.9724
Touama|Marrakesh-Safi|31.5350|-7.4929
Touarga|Rabat-Salé-Kénitra|34.0101|-6.8317
Touissite|Oriental|34.4786|-1.7685
Tounfit|Drâa-Tafilalet|32.4695|-5.2451
Uad Damran||27.4625|-12.9922
Za Bougrine|Fes-Meknes|33.8552|-4.4881
Zag|Guelmim-Oued Noun|28.0221|-9.2940
Zaïo|Oriental|34.9428|-2.7329
Zaouïa Aït Ishak|Beni Mellal-Khenifra|32.7618|-5.7253
Zawit Al Bour|Souss-Massa|30.6748|-8.1742
Zawyat ech Cheïkh|Beni Mellal-Khenifra|32.6444|-5.9183
Zayda|Drâa-Tafilalet|32.8192|-4.9610
Zeghanghane|Oriental|35.1556|-3.0024
Zemamra|Casablanca-Settat|32.6229|-8.7023
Zerarda|Fes-Meknes|33.9700|-4.3800
Zerkten|Marrakesh-Safi|31.4447|-7.3922
Zinat|Tanger-Tetouan-Al Hoceima|35.4300|-5.4000
Zirara|Rabat-Salé-Kénitra|34.2410|-5.7424
Zoualet|Fes-Meknes|33.9366|-5.4651
Zoumi|Tanger-Tetouan-Al Hoceima|34.8032|-5.3446
`;
